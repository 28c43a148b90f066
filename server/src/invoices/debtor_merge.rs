use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

/// Moves a merged debtor's invoices. One whose number the target already has loses its reservation.
pub async fn reassign_debtor(connection: &mut PgConnection, source_id: Uuid, target_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices i SET debtor_id = $2, is_number_reserved = is_number_reserved AND NOT EXISTS (
             SELECT FROM invoices other
             WHERE other.is_number_reserved AND other.carrier_id = i.carrier_id
               AND other.number_key = i.number_key AND other.debtor_id = $2
         )
         WHERE debtor_id = $1",
        source_id,
        target_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
