use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

/// Moves a merged debtor's invoices. Of two with the same number, a submitted one keeps the
/// reservation before a draft, and otherwise the target's does.
pub async fn reassign_debtor(connection: &mut PgConnection, source_id: Uuid, target_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices draft SET is_number_reserved = false
         FROM invoices submitted
         WHERE submitted.debtor_id = $1 AND submitted.status <> 'draft' AND submitted.is_number_reserved
           AND draft.debtor_id = $2 AND draft.status = 'draft' AND draft.is_number_reserved
           AND draft.carrier_id = submitted.carrier_id AND draft.number_key = submitted.number_key",
        source_id,
        target_id,
    )
    .execute(&mut *connection)
    .await?;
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
