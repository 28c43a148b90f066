//! Generated trucking paperwork for tests, fixtures and demo data. All names are invented.

mod bill_of_lading;
mod form_parts;
mod layout;
mod rate_confirmation;
mod receipt;

use jiff::civil::{Date, date};
use milecairn::documents::encode_jpeg;
use milecairn::pdf::PdfReader;
use serde::Deserialize;

pub use bill_of_lading::write_bill_of_lading;
pub use layout::write_layout;
pub use rate_confirmation::write_rate_confirmation;
pub use receipt::write_lumper_receipt;

const SCAN_LONG_EDGE: u16 = 1400;

#[derive(Clone, Debug, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct Shipment {
    pub broker_name: String,
    pub broker_mc_number: String,
    pub carrier_name: String,
    pub carrier_mc_number: String,
    pub load_ref: String,
    /// "City, ST".
    pub origin: String,
    pub destination: String,
    pub pickup_date: Date,
    /// The total, of which the linehaul is what the other charges leave.
    pub amount_cents: i64,
    pub fuel_surcharge_cents: i64,
    pub lumper_cents: i64,
    pub detention_cents: i64,
}

impl Default for Shipment {
    fn default() -> Self {
        Self {
            broker_name: "Larkhollow Logistics".into(),
            broker_mc_number: "9041872".into(),
            carrier_name: "Bramlett Ridge Hauling LLC".into(),
            carrier_mc_number: "9127740".into(),
            load_ref: "LH-58213".into(),
            origin: "Omaha, NE".into(),
            destination: "Memphis, TN".into(),
            pickup_date: date(2027, 1, 8),
            amount_cents: 200_000,
            fuel_surcharge_cents: 0,
            lumper_cents: 0,
            detention_cents: 0,
        }
    }
}

struct Freight {
    shipper: &'static str,
    consignee: &'static str,
    commodity: &'static str,
    pallet_count: u32,
    weight: &'static str,
    receiver: &'static str,
}

const FREIGHT: [Freight; 4] = [
    Freight {
        shipper: "Harrowgate Mills",
        consignee: "Pellam Grocery DC",
        commodity: "Bagged flour, 50 lb",
        pallet_count: 21,
        weight: "42,650 lbs",
        receiver: "T. Okafor",
    },
    Freight {
        shipper: "Windlass Paper Products",
        consignee: "Corbray Supply",
        commodity: "Corrugated cartons",
        pallet_count: 26,
        weight: "31,200 lbs",
        receiver: "M. Reyes",
    },
    Freight {
        shipper: "Stonefell Beverage",
        consignee: "Ambler Wholesale",
        commodity: "Bottled water",
        pallet_count: 20,
        weight: "43,900 lbs",
        receiver: "J. Whitlock",
    },
    Freight {
        shipper: "Kestrel Plastics",
        consignee: "Dunmarrow Assembly",
        commodity: "Molded housings",
        pallet_count: 24,
        weight: "18,480 lbs",
        receiver: "A. Lindqvist",
    },
];

impl Shipment {
    /// A number derived from `load_ref`, so that the papers of one load agree with each other.
    fn calculate_seed(&self) -> u32 {
        self.load_ref.bytes().fold(7, |seed, byte| (seed * 31 + u32::from(byte)) % 900_000) + 100_000
    }

    fn get_freight(&self) -> &'static Freight {
        &FREIGHT[self.calculate_seed() as usize % FREIGHT.len()]
    }

    fn format_pickup_date(&self) -> String {
        self.pickup_date.strftime("%m/%d/%Y").to_string()
    }

    fn format_delivery_date(&self) -> String {
        self.pickup_date.tomorrow().unwrap_or(self.pickup_date).strftime("%m/%d/%Y").to_string()
    }
}

/// Returns the first page of `pdf` as the JPEG that a phone's scanner would produce.
pub fn scan_to_jpeg(pdf: Vec<u8>) -> Vec<u8> {
    let reader = PdfReader::open(pdf).expect("the sample is a valid PDF");
    let page = reader.render_page(0, SCAN_LONG_EDGE).expect("the sample has a first page");
    encode_jpeg(page).expect("the page encodes as JPEG")
}
