const ENTRY_HASH_MODULUS: i64 = 10_000_000_000;

/// The sums that a batch control or file control record carries.
#[derive(Clone, Copy, Debug, Default)]
pub(super) struct ControlTotals {
    /// Entry and addenda records.
    pub record_count: i64,
    pub entry_hash: i64,
    pub debit_cents: i64,
    pub credit_cents: i64,
}

impl ControlTotals {
    pub fn add_totals(&mut self, other: Self) {
        self.record_count += other.record_count;
        self.entry_hash = (self.entry_hash + other.entry_hash) % ENTRY_HASH_MODULUS;
        self.debit_cents += other.debit_cents;
        self.credit_cents += other.credit_cents;
    }
}
