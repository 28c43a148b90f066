//! Invented demo data, dated relative to today.

mod carriers;
mod debtors;
mod fuel_cards;
mod fuel_stations;
mod invoices;
mod loads;
mod payouts;
mod staff;
mod support;

use jiff::Timestamp;
use milecairn::clock::Clock;
use milecairn::state::AppState;

pub use carriers::DemoCarriers;

use crate::StandIns;

/// What each area's loader receives. A loader may set `stand_ins.clock` to date its records.
pub struct Demo<'a> {
    pub state: &'a AppState,
    pub stand_ins: &'a StandIns,
    pub now: Timestamp,
    pub carriers: DemoCarriers,
}

/// Loads the history into a new database. Prices and loads are refreshed at every start.
pub async fn load_demo_data(state: &AppState, stand_ins: &StandIns) -> anyhow::Result<()> {
    let now = stand_ins.clock.now();
    fuel_stations::refresh_stations(state, now).await?;
    let is_new: bool = sqlx::query_scalar("SELECT NOT EXISTS (SELECT FROM carriers)").fetch_one(&state.pool).await?;
    if is_new {
        tracing::info!("loading demo data");
        let carriers = carriers::load_carriers(state, now).await?;
        load_history(&Demo { state, stand_ins, now, carriers }).await?;
    }
    loads::refresh_loads(state, now).await
}

async fn load_history(demo: &Demo<'_>) -> anyhow::Result<()> {
    staff::load_staff(demo).await?;
    debtors::load_debtors(demo).await?;
    payouts::load_payouts(demo).await?;
    invoices::load_invoices(demo).await?;
    fuel_cards::load_fuel_cards(demo).await?;
    support::load_support_threads(demo).await?;
    demo.stand_ins.clock.follow_system_time();
    // The history's mail would have been sent months ago.
    sqlx::query("UPDATE jobs SET status = 'done'").execute(&demo.state.pool).await?;
    Ok(())
}
