use milecairn::encryption::Cipher;
use milecairn_testing::stand_ins::create_settings;
use uuid::Uuid;

const OTHER_KEY: &str = "YW5vdGhlciBzdGFuZC1pbiBrZXkgb2YgMzIgYnl0ZXM=";

fn create_cipher() -> Cipher {
    Cipher::new(&create_settings("").encryption.key).unwrap()
}

#[test]
fn decrypt_returns_the_plaintext() {
    let (cipher, row_id) = (create_cipher(), Uuid::new_v4());
    let encrypted = cipher.encrypt(row_id, b"012345678").unwrap();
    assert_eq!(cipher.decrypt(row_id, &encrypted).unwrap(), b"012345678");
}

#[test]
fn decrypt_fails_for_a_value_copied_to_another_row() {
    let cipher = create_cipher();
    let encrypted = cipher.encrypt(Uuid::new_v4(), b"012345678").unwrap();
    assert!(cipher.decrypt(Uuid::new_v4(), &encrypted).is_err());
}

#[test]
fn cipher_rejects_a_short_key() {
    assert!(Cipher::new(&"c2hvcnQ=".into()).is_err());
}

#[test]
fn cipher_rejects_a_malformed_fallback_key() {
    let error = create_cipher().with_fallback_keys(&format!("{OTHER_KEY},c2hvcnQ=").into()).err().unwrap();
    assert!(error.to_string().contains("ENCRYPTION_FALLBACK_KEYS"), "{error}");
}

#[test]
fn ciphers_with_swapped_primary_and_fallback_keys_read_each_other() {
    let first = create_cipher().with_fallback_keys(&OTHER_KEY.into()).unwrap();
    let second =
        Cipher::new(&OTHER_KEY.into()).unwrap().with_fallback_keys(&create_settings("").encryption.key).unwrap();
    let row_id = Uuid::new_v4();

    for (writer, reader) in [(&first, &second), (&second, &first)] {
        assert_eq!(reader.decrypt(row_id, &writer.encrypt(row_id, b"012345678").unwrap()).unwrap(), b"012345678");
    }
}
