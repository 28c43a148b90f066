pub async fn load_fuel_cards(_demo: &super::Demo<'_>) -> anyhow::Result<()> {
    Ok(())
}
