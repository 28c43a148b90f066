use std::num::NonZeroU32;

use milecairn::ach::AchSettings;
use milecairn::config::{EncryptionConfig, FactorSettings, Settings};
use milecairn::decoder::DecoderSettings;

/// Settings with public, well-known secrets and an invented factoring company.
pub fn create_settings(public_url: &str) -> Settings {
    Settings {
        public_url: public_url.to_owned(),
        session_secret: "stand-in session secret, not for production".into(),
        encryption: EncryptionConfig {
            key: "c3RhbmQtaW4gZW5jcnlwdGlvbiBrZXkgMzIgYnl0ZXM=".into(),
            fallback_keys: "".into(),
        },
        card_webhook_secret: "whsec_c3RhbmQtaW4gY2FyZCB3ZWJob29rIHNlY3JldCAzMmI=".into(),
        card_authorization_timeout_ms: 60_000,
        client_ip_header: None,
        sign_in_requests_per_minute: NonZeroU32::new(10_000).unwrap(),
        decoder: DecoderSettings { decode_timeout_ms: 120_000 },
        ach: AchSettings {
            bank_routing_number: "123456780".to_owned(),
            bank_name: "Platte Ledge Bank".to_owned(),
            origin_id: "1840000001".to_owned(),
            company_id: "1840000001".to_owned(),
            same_day_deadline: jiff::civil::time(16, 45, 0, 0),
        },
        factor: FactorSettings {
            name: "Milecairn Funding LLC".to_owned(),
            remit_address: "PO Box 4410, Omaha, NE 68103".to_owned(),
            billing_email: "billing@milecairn.example".to_owned(),
            support_phone: "+1 402 555 0100".to_owned(),
        },
    }
}
