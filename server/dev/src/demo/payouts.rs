//! A carrier without a test login, whose history fills the console's money pages.

use jiff::{SignedDuration, Timestamp};
use milecairn::ach::{self, ExportScope};
use milecairn::audit::Actor;
use milecairn::auth::Owner;
use milecairn::imports::ImportKind;
use milecairn::invoices::InvoiceStatus;
use milecairn::payouts::{self, Payout};
use milecairn_testing::fixtures::carriers::{CarrierFixture, create_carrier};
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_debtor};
use milecairn_testing::fixtures::imports::import_content;
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice};
use milecairn_testing::fixtures::payouts::{ReturnEntry, pay_invoice, write_return_file};
use uuid::Uuid;

use super::Demo;

/// An ACH file takes every due payout, so this runs before other carriers have any.
pub async fn load_payouts(demo: &Demo<'_>) -> anyhow::Result<()> {
    let subtract_days = |day_count: i64| demo.now - SignedDuration::from_hours(24 * day_count);
    let carrier = CarrierFixture {
        legal_name: "Ironleaf Freight LLC".to_owned(),
        owner_name: "Tess Ironleaf".to_owned(),
        account_number: "660218843127".to_owned(),
        ..Default::default()
    };
    let owner = create_carrier(demo.state, subtract_days(120), &carrier).await?;
    let debtor = DebtorFixture { name: "Marrowgate Freight Brokers".to_owned(), ..Default::default() };
    let debtor_id = create_debtor(demo.state, subtract_days(120), &debtor).await?.id;

    let mut advances = Vec::new();
    for (age_days, amount_cents) in [(96, 142_500), (68, 231_000), (41, 187_550), (12, 305_000)] {
        advances.push(fund_by_ach(demo, subtract_days(age_days), owner, debtor_id, amount_cents).await?);
    }

    let mut transaction = demo.state.pool.begin().await?;
    pay_invoice(&mut transaction, subtract_days(9), advances[0].invoice_id, 127_500).await?;
    pay_invoice(&mut transaction, subtract_days(3), advances[2].invoice_id, 200_050).await?;
    transaction.commit().await?;

    let returned = &advances[3];
    let entry = ReturnEntry {
        code: "R02",
        original_trace_number: returned.provider_ref.as_deref().unwrap_or_default(),
        amount_cents: returned.amount_cents,
        receiver_name: "IRONLEAF FREIGHT LLC",
        corrected_data: "",
    };
    import_content(demo.state, subtract_days(2), ImportKind::AchReturns, "returns.ach", write_return_file(&[entry]))
        .await?;
    Ok(())
}

async fn fund_by_ach(
    demo: &Demo<'_>,
    approved_at: Timestamp,
    owner: Owner,
    debtor_id: Uuid,
    amount_cents: i64,
) -> anyhow::Result<Payout> {
    let state = demo.state;
    let fixture = InvoiceFixture {
        status: InvoiceStatus::Approved,
        debtor_id: Some(debtor_id),
        amount_cents,
        ..Default::default()
    };
    let invoice_id = create_invoice(state, approved_at, owner, &fixture).await?;

    let mut transaction = state.pool.begin().await?;
    let payout_id = payouts::get_active_advance_id(&mut transaction, invoice_id).await?;
    let payment_date = payouts::get_payout(&mut transaction, payout_id).await?.payment_date;
    let sent_at = payment_date.at(16, 0, 0, 0).in_tz("America/New_York")?.timestamp();
    let scope = ExportScope::AllDuePayouts;
    let file_id =
        ach::export_file(&mut transaction, sent_at, Actor::System, &state.settings, &state.cipher, scope).await?;
    ach::settle_file(&mut transaction, sent_at + SignedDuration::from_hours(2), Actor::System, file_id).await?;
    let payout = payouts::get_payout(&mut transaction, payout_id).await?;
    transaction.commit().await?;
    Ok(payout)
}
