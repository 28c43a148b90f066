pub async fn refresh_loads(
    _state: &milecairn::state::AppState,
    _now: jiff::Timestamp,
) -> anyhow::Result<()> {
    Ok(())
}
