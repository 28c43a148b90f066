#![no_main]

libfuzzer_sys::fuzz_target!(|text: &str| milecairn_fuzz::check_typed_values(text));
