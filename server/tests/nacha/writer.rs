use milecairn::nacha::{AccountKind, Credit, EntryClass, WriteError, parse_file};
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;

use crate::{create_credit, write_credits};

fn write_records(credits: &[Credit]) -> Vec<String> {
    write_credits(credits).unwrap().lines().map(str::to_owned).collect()
}

#[test]
fn write_puts_each_field_in_its_columns() {
    let records = write_records(&[create_credit(7, 194_000)]);

    let expected = [
        "101 12345678018400000012701121105B094101PLATTE LEDGE BANK      MILECAIRN FUNDING LLC          ",
        "5220MILECAIRN FUNDIN                    1840000001CCDFACTORING       270112   1123456780000001",
        "622091000019550019284417     0000194000INV-1048       CALLOWAY TRANSPORT LLC  0123456780000007",
        "822000000100091000010000000000000000001940001840000001                         123456780000001",
        "9000001000001000000010009100001000000000000000000194000                                       ",
    ];
    assert_eq!(records[..5], expected);
    assert_eq!(records[5..], vec!["9".repeat(94); 5]);
}

#[test]
fn write_puts_personal_accounts_in_a_ppd_batch() {
    let personal = Credit { entry_class: EntryClass::Ppd, account_kind: AccountKind::Savings, ..create_credit(2, 500) };

    let records = write_records(&[create_credit(1, 100), personal]);

    assert_eq!((&records[1][50..53], &records[2][..3]), ("CCD", "622"));
    assert_eq!((&records[4][50..53], &records[5][..3]), ("PPD", "632"));
}

#[test]
fn write_adds_no_padding_to_a_full_block() {
    let credits: Vec<Credit> = (1..=6).map(|number| create_credit(number, 100)).collect();

    let records = write_records(&credits);

    assert_eq!(records.len(), 10);
    assert!(records[9].starts_with("9000001000001"));
}

#[test]
fn write_keeps_the_last_ten_digits_of_the_entry_hash() {
    let credits: Vec<Credit> =
        (1..=200).map(|number| Credit { routing_number: "999999992".to_owned(), ..create_credit(number, 1) }).collect();

    let records = write_records(&credits);

    assert_eq!(&records[202][10..20], "9999999800");
}

#[test]
fn write_transliterates_a_name_before_truncating_it() {
    let credit =
        Credit { receiver_name: "Muñoz & Größe\r\nTransportes del Norte".to_owned(), ..create_credit(1, 100) };

    assert_eq!(&write_records(&[credit])[2][54..76], "MUNOZ & GROSSE TRANSPO");
}

#[test]
fn write_refuses_an_account_number_that_would_be_truncated() {
    let credit = Credit { account_number: "1".repeat(18), ..create_credit(1, 100) };

    assert_eq!(write_credits(&[credit]), Err(WriteError { field: "account number", width: 17 }));
}

#[test]
fn write_refuses_an_amount_outside_its_field() {
    for amount_cents in [-1, 10_000_000_000] {
        assert_eq!(write_credits(&[create_credit(1, amount_cents)]), Err(WriteError { field: "amount", width: 10 }));
    }
}

proptest! {
    #![proptest_config(create_proptest_config(200))]

    #[test]
    fn any_text_gives_94_byte_records_that_parse_to_the_same_payments(
        inputs in prop::collection::vec((any::<String>(), "(?s).{0,30}", "[0-9]{4,17}", 1..100_000_000i64), 1..25),
    ) {
        let credits: Vec<Credit> = inputs
            .into_iter()
            .zip(1..)
            .map(|((receiver_name, reference, account_number, amount_cents), number)| Credit {
                receiver_name,
                reference,
                account_number,
                ..create_credit(number, amount_cents)
            })
            .collect();

        let text = write_credits(&credits).unwrap();

        prop_assert!(text.is_ascii() && text.lines().all(|record| record.len() == 94));
        prop_assert_eq!(text.lines().count() % 10, 0);
        let entries = parse_file(&text).unwrap().remove(0).entries;
        let actual: Vec<_> = entries.iter().map(|e| (&e.account_number, e.amount_cents, &e.trace_number)).collect();
        let expected: Vec<_> = credits.iter().map(|c| (&c.account_number, c.amount_cents, &c.trace_number)).collect();
        prop_assert_eq!(actual, expected);
    }
}
