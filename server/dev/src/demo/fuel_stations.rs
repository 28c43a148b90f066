pub async fn refresh_stations(
    _state: &milecairn::state::AppState,
    _now: jiff::Timestamp,
) -> anyhow::Result<()> {
    Ok(())
}
