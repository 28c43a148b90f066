pub async fn load_support_threads(_demo: &super::Demo<'_>) -> anyhow::Result<()> {
    Ok(())
}
