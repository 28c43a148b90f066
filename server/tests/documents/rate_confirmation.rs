//! Each file in `layouts/` holds the expected fields, a line `===`, and a sketch for `write_layout`.
//! An empty or absent field must be read as `None`.

use std::collections::BTreeMap;
use std::fs;
use std::path::Path;

use milecairn::documents::{CarrierIdentity, RateConfirmation, read_rate_confirmation};
use milecairn::invoices::Charge;
use milecairn::money::format_cents;
use milecairn::pdf::{PdfReader, TextCell, TextLine};
use milecairn_testing::create_proptest_config;
use milecairn_testing::samples::{Shipment, write_layout, write_rate_confirmation};
use proptest::prelude::*;

pub type Fields = BTreeMap<String, String>;

const CARRIER_MC_NUMBER: &str = "9127740";

fn create_carrier(mc_number: &str) -> CarrierIdentity {
    CarrierIdentity { legal_name: "Bramlett Ridge Hauling LLC".into(), mc_number: Some(mc_number.into()) }
}

fn extract_lines(pdf: Vec<u8>) -> Vec<TextLine> {
    let reader = PdfReader::open(pdf).unwrap();
    (0..reader.count_pages()).flat_map(|index| reader.read_lines(index).unwrap()).collect()
}

fn read_lines(lines: &[TextLine]) -> RateConfirmation {
    read_rate_confirmation(lines, &create_carrier(CARRIER_MC_NUMBER))
}

fn read_pdf(pdf: Vec<u8>) -> RateConfirmation {
    read_lines(&extract_lines(pdf))
}

fn read_sketch(sketch: &str) -> RateConfirmation {
    read_pdf(write_layout(sketch))
}

fn format_charges(charges: &[Charge]) -> String {
    let format_charge = |charge: &Charge| {
        format!("{} {}", serde_json::to_value(charge.kind).unwrap().as_str().unwrap(), charge.amount_cents)
    };
    charges.iter().map(format_charge).collect::<Vec<_>>().join(", ")
}

fn list_fields(reading: RateConfirmation) -> Fields {
    [
        ("broker", reading.broker_name),
        ("load", reading.load_ref),
        ("amount", reading.amount_cents.map(|cents| cents.to_string())),
        ("charges", reading.charges.as_deref().map(format_charges)),
        ("origin", reading.origin),
        ("destination", reading.destination),
    ]
    .into_iter()
    .filter_map(|(name, value)| Some((name.to_owned(), value?)))
    .collect()
}

/// Returns the file's name, its expected fields and the fields read from it.
pub fn read_layouts(directory: &str, carrier_mc_number: &str) -> Vec<(String, Fields, Fields)> {
    let directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("tests/documents").join(directory);
    let read_layout = |path: &Path| {
        let content = fs::read_to_string(path).unwrap();
        let (header, sketch) = content.split_once("===\n").unwrap();
        let expected = header
            .lines()
            .filter_map(|line| line.split_once(": "))
            .map(|(name, value)| (name.to_owned(), value.to_owned()))
            .collect();
        (
            path.file_name().unwrap().display().to_string(),
            expected,
            list_fields(read_rate_confirmation(
                &extract_lines(write_layout(sketch)),
                &create_carrier(carrier_mc_number),
            )),
        )
    };
    fs::read_dir(directory).unwrap().map(|entry| read_layout(&entry.unwrap().path())).collect()
}

#[test]
fn reader_returns_the_expected_fields_of_every_layout() {
    let layouts = read_layouts("layouts", CARRIER_MC_NUMBER);

    let mismatches: Vec<_> = layouts.iter().filter(|(_, expected, actual)| expected != actual).collect();

    assert!(layouts.len() >= 12);
    assert!(mismatches.is_empty(), "(file, expected, actual): {mismatches:#?}");
}

#[test]
fn reader_returns_every_field_of_the_sample() {
    let shipment = Shipment { amount_cents: 245_000, lumper_cents: 25_000, ..Shipment::default() };

    let reading = read_pdf(write_rate_confirmation(&shipment));

    assert_eq!(reading.broker_name, Some(shipment.broker_name));
    assert_eq!(reading.broker_mc_number, Some(shipment.broker_mc_number));
    assert_eq!(reading.load_ref, Some(shipment.load_ref));
    assert_eq!(reading.amount_cents, Some(245_000));
    assert_eq!(format_charges(&reading.charges.unwrap()), "linehaul 220000, lumper 25000");
    assert_eq!((reading.origin, reading.destination), (Some(shipment.origin), Some(shipment.destination)));
}

#[test]
fn reader_never_names_the_carrier_as_the_broker() {
    let reading = read_sketch("Bramlett Ridge Hauling, LLC\nMC 9127740\nTotal: $900.00");

    assert_eq!((reading.broker_name, reading.broker_mc_number), (None, None));
}

#[test]
fn reader_leaves_the_amount_empty_when_in_doubt() {
    let sketches = [
        "Total: $1.850,00",
        "Total: $1 850.00",
        "Total: $1,85O.00",
        "Total: $2.5k",
        "Rate: $2.45 per mile",
        "Total weight: 42,000.00",
        "Total          42,000.00",
        "Total cargo value: $25,000.00",
        "Quick pay total: $1,940.00",
        "Detention: $100.00\nLayover: $250.00",
        "Layover is paid at a flat rate of $150.00.",
        "Rate: $1,800.00\nPallet exchange: $90.00",
        "Rate: $1,800.00\nRate: $1,950.00",
        "Total: $2,000.00\nAdvance issued: $500.00",
        "Linehaul: $2,000.00\nTotal: $150.00",
    ];

    let misread: Vec<_> = sketches.into_iter().filter(|sketch| read_sketch(sketch).amount_cents.is_some()).collect();

    assert_eq!(misread, [""; 0]);
}

fn build_lines(rows: &[Vec<String>]) -> Vec<TextLine> {
    let build_cell = |(index, text): (usize, &String)| {
        let left = index as f64 * 150.0;
        TextCell { text: text.clone(), left, right: left + 120.0, font_size: 9.0 }
    };
    rows.iter().map(|row| TextLine { cells: row.iter().enumerate().map(build_cell).collect() }).collect()
}

fn generate_cell() -> impl Strategy<Value = String> {
    let fragment = "Total:?|Rate|Linehaul|Fuel|Advance|Load #|MC|Broker:|Pickup|to|Omaha, NE|Acme Freight|\\$[0-9,.]{1,22}|\\$[0-9]{2,4}\\.00|[0-9]{1,20}|\\PC{0,6}";
    prop::collection::vec(fragment, 1..4).prop_map(|fragments| fragments.join(" "))
}

const DISTRACTORS: [&str; 7] = [
    "Late delivery fine: {}",
    "Quick pay amount: {}",
    "Cargo value: {}",
    "Detention {} per hour",
    "TONU rate {}",
    "If the load is refused the total is {}",
    "Weight {} lbs",
];

proptest! {
    #![proptest_config(create_proptest_config(256))]

    #[test]
    fn charges_of_arbitrary_text_add_up_to_the_amount(
        rows in prop::collection::vec(prop::collection::vec(generate_cell(), 1..4), 0..10),
    ) {
        let reading = read_lines(&build_lines(&rows));

        if let Some(charges) = reading.charges {
            prop_assert_eq!(Some(charges.iter().map(Charge::get_signed_cents).sum()), reading.amount_cents);
        }
    }

    #[test]
    fn amounts_in_the_terms_do_not_change_the_total(
        total_cents in 5_000..2_000_000_i64,
        distractors in prop::collection::vec((prop::sample::select(&DISTRACTORS[..]), 1..9_000_000_i64), 0..6),
        position in any::<prop::sample::Index>(),
    ) {
        let mut rows: Vec<_> = distractors.iter().map(|(text, cents)| vec![text.replace("{}", &format_cents(*cents))]).collect();
        rows.insert(position.index(rows.len() + 1), vec!["Total".into(), format_cents(total_cents)]);

        prop_assert_eq!(read_lines(&build_lines(&rows)).amount_cents, Some(total_cents));
    }
}
