#![no_main]

libfuzzer_sys::fuzz_target!(|text: &str| milecairn_fuzz::check_rate_confirmation(text));
