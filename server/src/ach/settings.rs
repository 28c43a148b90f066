use jiff::civil::Time;

use crate::config::parse_text_setting;
use crate::typed_values::parse_routing_number;

/// The factor's ACH origination agreement with its bank.
#[derive(clap::Args, Clone)]
pub struct AchSettings {
    /// Routing number of the bank that takes the ACH files
    #[arg(long = "ach-bank-routing-number", env = "ACH_BANK_ROUTING_NUMBER", value_name = "ACH_BANK_ROUTING_NUMBER")]
    #[arg(value_parser = parse_routing_number)]
    pub bank_routing_number: String,
    /// Name of that bank
    #[arg(long = "ach-bank-name", env = "ACH_BANK_NAME", value_name = "ACH_BANK_NAME")]
    #[arg(value_parser = parse_text_setting)]
    pub bank_name: String,
    /// Immediate origin of the file header, as the bank assigned it
    #[arg(long = "ach-origin-id", env = "ACH_ORIGIN_ID", value_name = "ACH_ORIGIN_ID")]
    #[arg(value_parser = parse_identifier)]
    pub origin_id: String,
    /// Company identification of the batch header, as the bank assigned it
    #[arg(long = "ach-company-id", env = "ACH_COMPANY_ID", value_name = "ACH_COMPANY_ID")]
    #[arg(value_parser = parse_identifier)]
    pub company_id: String,
    /// The bank's last same-day deadline, in Eastern time
    #[arg(long = "ach-same-day-deadline", env = "ACH_SAME_DAY_DEADLINE", default_value = "16:45")]
    pub same_day_deadline: Time,
}

fn parse_identifier(text: &str) -> Result<String, &'static str> {
    let is_valid = (9..=10).contains(&text.len()) && text.bytes().all(|byte| byte.is_ascii_alphanumeric());
    is_valid.then(|| text.to_owned()).ok_or("expected 9 or 10 letters or digits")
}
