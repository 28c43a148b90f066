pub async fn load_invoices(_demo: &super::Demo<'_>) -> anyhow::Result<()> {
    Ok(())
}
