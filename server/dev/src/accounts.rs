//! The test logins of `dev/accounts.json` and `dev/staffAccount.json`.

use anyhow::Context;
use serde::Deserialize;

#[derive(Deserialize)]
struct TestAccount {
    key: String,
    email: String,
}

pub fn get_account_email(key: &str) -> anyhow::Result<String> {
    let accounts: Vec<TestAccount> = serde_json::from_str(include_str!("../../../dev/accounts.json"))?;
    let account = accounts.into_iter().find(|account| account.key == key);
    Ok(account.with_context(|| format!("dev/accounts.json has no account with key {key}"))?.email)
}

#[derive(Deserialize)]
pub struct StaffAccount {
    pub email: String,
    pub name: String,
}

pub fn get_staff_account() -> anyhow::Result<StaffAccount> {
    Ok(serde_json::from_str(include_str!("../../../dev/staffAccount.json"))?)
}
