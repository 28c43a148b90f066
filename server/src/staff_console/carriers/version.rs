use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

/// Returns a number that increases with each change of the carrier's company details or status.
pub(super) async fn get_carrier_version(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "version!" FROM audit_log
           WHERE subject_id = $1 AND action IN ('carrier.corrected', 'carrier.verified', 'carrier.suspended')"#,
        carrier_id,
    )
    .fetch_one(connection)
    .await?)
}
