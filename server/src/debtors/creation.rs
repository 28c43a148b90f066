use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::identity::DebtorIdentity;
use super::record::{Debtor, DebtorRecord, save_debtor};
use crate::audit::{Actor, record_audit};
use crate::auth::Owner;
use crate::carriers::lock_carrier;
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::events::{Audience, Topic, publish_event};
use crate::typed_values::{parse_email, parse_optional};

const MAX_PRIVATE_DEBTORS_PER_DAY: i64 = 50;

#[derive(Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewDebtor {
    #[serde(flatten)]
    pub identity: DebtorIdentity,
    /// Unverified until staff confirm it.
    pub billing_email: Option<String>,
}

/// Creates a debtor that only the owner's carrier sees. Repeating the request returns the same debtor.
/// A number that another visible debtor has gives 409 `debtor_exists`, with that debtor in the details.
pub async fn create_private_debtor(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    new_debtor: &NewDebtor,
) -> ApiResult<Debtor> {
    let mut errors = FieldErrors::default();
    let mut record = DebtorRecord::new(Uuid::now_v7(), now, new_debtor.identity.parse(&mut errors));
    let billing_email = parse_optional(new_debtor.billing_email.as_deref(), parse_email);
    record.billing_email = errors.check("billingEmail", billing_email).flatten();
    record.private_carrier_id = Some(owner.carrier_id);
    errors.into_result()?;

    lock_carrier(connection, owner.carrier_id).await?;
    if let Some(existing) = find_duplicate(connection, &record).await? {
        if existing.private_carrier_id.is_some() && existing.normalized_name == record.normalized_name {
            return Ok(existing.into());
        }
        let message = format!("debtor {} has the same MC or USDOT number", existing.id);
        let details = json!({ "debtor": Debtor::from(existing) });
        return Err(ApiError::conflict("debtor_exists", message).with_details(details));
    }

    check_daily_limit(connection, now, owner.carrier_id).await?;
    insert_debtor(connection, now, owner.to_actor(), &record).await?;
    publish_event(connection, Audience::CarrierOwner(owner.carrier_id), Topic::Debtors).await?;
    Ok(record.into())
}

/// Creates a debtor that every carrier sees, with no grade and no approval.
pub async fn create_shared_debtor(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    debtor_id: Uuid,
    identity: &DebtorIdentity,
) -> ApiResult<()> {
    let mut errors = FieldErrors::default();
    let record = DebtorRecord::new(debtor_id, now, identity.parse(&mut errors));
    errors.into_result()?;
    insert_debtor(connection, now, actor, &record).await
}

/// Each private debtor waits for staff, so one carrier must not be able to flood their list.
async fn check_daily_limit(connection: &mut PgConnection, now: Timestamp, carrier_id: Uuid) -> ApiResult<()> {
    let created_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM debtors WHERE private_carrier_id = $1 AND created_at > $2"#,
        carrier_id,
        (now - SignedDuration::from_hours(24)).to_sqlx(),
    )
    .fetch_one(connection)
    .await?;
    if created_count >= MAX_PRIVATE_DEBTORS_PER_DAY {
        let message = format!("a carrier can add {MAX_PRIVATE_DEBTORS_PER_DAY} debtors a day");
        return Err(ApiError::too_many_requests("too_many_debtors", message));
    }
    Ok(())
}

async fn insert_debtor(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    record: &DebtorRecord,
) -> ApiResult<()> {
    save_debtor(connection, record).await?;
    record_audit(connection, now, actor, "debtor.created", record.id, json!({ "name": record.name })).await
}

/// Finds a visible debtor with one of the numbers or, given no number, the carrier's own of that name.
async fn find_duplicate(connection: &mut PgConnection, record: &DebtorRecord) -> ApiResult<Option<DebtorRecord>> {
    let duplicate = sqlx::query_as!(
        DebtorRecord,
        "SELECT * FROM debtors
         WHERE merged_into_id IS NULL AND (private_carrier_id IS NULL OR private_carrier_id = $1)
           AND (mc_number = $2 OR dot_number = $3
                OR ($2 IS NULL AND $3 IS NULL AND private_carrier_id = $1 AND normalized_name = $4))
         ORDER BY private_carrier_id NULLS FIRST
         LIMIT 1",
        record.private_carrier_id,
        record.mc_number,
        record.dot_number,
        record.normalized_name,
    )
    .fetch_optional(connection)
    .await?;
    Ok(duplicate)
}
