use milecairn::encryption::Cipher;
use milecairn_testing::stand_ins::create_settings;
use uuid::Uuid;

fn create_cipher() -> Cipher {
    Cipher::new(&create_settings("").encryption_key).unwrap()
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
