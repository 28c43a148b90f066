pub async fn load_staff(_demo: &super::Demo<'_>) -> anyhow::Result<()> {
    Ok(())
}
