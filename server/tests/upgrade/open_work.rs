//! What the release left open, and had no way to finish.

use jiff::SignedDuration;
use milecairn::audit::Actor;
use milecairn::debtor_payments::{Allocation, allocate_payment};
use milecairn::ledger::{Account, list_account_balances};
use milecairn::payouts;

use crate::release::{assert_reconciled, select_id, start_upgraded_app};

#[tokio::test]
async fn its_duplicate_return_can_be_closed() {
    let app = start_upgraded_app().await;
    let payout_id = select_id(&app, "SELECT id FROM payouts WHERE return_code = 'R24'").await;

    let mut transaction = app.begin().await;
    payouts::close_duplicate_return(&mut transaction, app.now(), Actor::System, payout_id, "Case 5531").await.unwrap();
    transaction.commit().await.unwrap();

    assert_reconciled(&app).await;
}

#[tokio::test]
async fn its_unapplied_late_payment_recovers_its_write_off() {
    let app = start_upgraded_app().await;
    let payment_id = select_id(&app, "SELECT id FROM debtor_payments WHERE reference = 'LATE-1'").await;
    let invoice_id = select_id(&app, "SELECT id FROM invoices WHERE number = 'INV-3'").await;
    let recovery = Allocation::Recovery { invoice_id, amount_cents: 200_000 };

    let mut transaction = app.begin().await;
    allocate_payment(&mut transaction, app.now(), Actor::System, payment_id, 200_000, &[recovery]).await.unwrap();
    transaction.commit().await.unwrap();

    let balances = list_account_balances(&mut *app.acquire().await).await.unwrap();
    assert_eq!(balances.iter().find(|balance| balance.account == Account::WriteOffs).unwrap().balance_cents, 0);
    assert_reconciled(&app).await;
}

#[tokio::test]
async fn its_started_wire_is_stale_an_hour_after_it_was_started() {
    let app = start_upgraded_app().await;

    let now = app.now() + SignedDuration::from_hours(1);
    let transfer = payouts::list_started_transfers(&mut *app.acquire().await, now).await.unwrap().remove(0);

    assert_eq!(transfer.started_at.to_string(), "2027-01-12T16:05:00Z");
    assert_eq!((transfer.is_stale, transfer.staff_name.as_deref()), (true, Some("Pat Lindqvist")));
}
