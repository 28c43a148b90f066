pub async fn load_debtors(_demo: &super::Demo<'_>) -> anyhow::Result<()> {
    Ok(())
}
