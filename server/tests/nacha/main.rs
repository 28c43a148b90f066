mod parser;
mod writer;

use jiff::civil::date;
use milecairn::nacha::{
    AccountKind, Credit, CreditFile, EntryClass, Originator, WriteError, format_trace_number, write_credit_file,
};

fn create_credit(sequence_number: i64, amount_cents: i64) -> Credit {
    Credit {
        entry_class: EntryClass::Ccd,
        account_kind: AccountKind::Checking,
        routing_number: "091000019".to_owned(),
        account_number: "550019284417".to_owned(),
        amount_cents,
        reference: "INV-1048".to_owned(),
        receiver_name: "Calloway Transport LLC".to_owned(),
        trace_number: format_trace_number("123456780", sequence_number),
    }
}

fn write_credits(credits: &[Credit]) -> Result<String, WriteError> {
    write_credit_file(&CreditFile {
        originator: Originator {
            bank_routing_number: "123456780",
            bank_name: "Platte Ledge Bank",
            origin_id: "1840000001",
            company_name: "Milecairn Funding LLC",
            company_id: "1840000001",
        },
        created_at: date(2027, 1, 12).at(11, 5, 0, 0),
        file_id_modifier: 'B',
        effective_date: date(2027, 1, 12),
        credits,
    })
}
