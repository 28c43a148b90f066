use sqlx::PgConnection;
use uuid::Uuid;

use super::{Payout, get_payout};
use crate::error::ApiResult;

/// Locks the carriers in id order, so that two operations on several carriers cannot deadlock.
pub(crate) async fn lock_carriers(connection: &mut PgConnection, carrier_ids: &[Uuid]) -> ApiResult<()> {
    sqlx::query!("SELECT FROM carriers WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE", carrier_ids)
        .execute(connection)
        .await?;
    Ok(())
}

/// Locks the payout's carrier and returns the payout as it is under that lock.
pub(super) async fn lock_payout(connection: &mut PgConnection, payout_id: Uuid) -> ApiResult<Payout> {
    sqlx::query!(
        "SELECT FROM carriers WHERE id = (SELECT carrier_id FROM payouts WHERE id = $1) FOR NO KEY UPDATE",
        payout_id,
    )
    .execute(&mut *connection)
    .await?;
    get_payout(connection, payout_id).await
}
