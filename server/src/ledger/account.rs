use serde::{Deserialize, Serialize};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ledger_account", rename_all = "snake_case")]
pub enum Account {
    /// Asset: the factor's bank account.
    Cash,
    /// Asset: what debtors owe on approved invoices.
    DebtorReceivable,
    /// Asset: what carriers owe for short pays and bounced payments.
    CarrierCharges,
    /// Asset: what carriers owe for fuel card purchases.
    FuelBalance,
    /// Liability: the part of each open invoice that was not advanced.
    ReserveHeld,
    /// Liability: payouts that have not reached the carrier.
    PayoutsPayable,
    /// Liability: debtors' money that staff have not allocated.
    UnappliedPayments,
    /// Liability: card purchases, less refunds, that the processor bills.
    CardProcessorPayable,
    FeeIncome,
    WriteOffs,
}
