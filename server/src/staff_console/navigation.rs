//! The sidebar: its sections and the count of open work in each.

use sqlx::PgConnection;

use crate::error::ApiResult;

/// Counting stops here, so that a backlog does not slow every page.
pub(super) const MAX_COUNT: i64 = 99;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Section {
    Review,
    Support,
    Carriers,
    Debtors,
    Cards,
    Payouts,
    AchFiles,
    Returns,
    Payments,
    Aging,
    Reconciliation,
    Imports,
    Jobs,
    Audit,
    Staff,
}

pub struct NavigationEntry {
    pub section: Section,
    pub label: &'static str,
    pub path: &'static str,
    pub icon: &'static str,
    /// The heading of the group that this entry starts.
    pub heading: Option<&'static str>,
}

impl NavigationEntry {
    const fn new(section: Section, label: &'static str, path: &'static str, icon: &'static str) -> Self {
        Self { section, label, path, icon, heading: None }
    }

    const fn with_heading(self, heading: &'static str) -> Self {
        Self { heading: Some(heading), ..self }
    }
}

#[rustfmt::skip]
pub(super) const NAVIGATION: &[NavigationEntry] = &[
    NavigationEntry::new(Section::Review, "Review queue", "/staff/review", "file-tray-full"),
    NavigationEntry::new(Section::Support, "Support", "/staff/support", "chatbubbles"),
    NavigationEntry::new(Section::Carriers, "Carriers", "/staff/carriers", "bus").with_heading("Accounts"),
    NavigationEntry::new(Section::Debtors, "Debtors", "/staff/debtors", "business"),
    NavigationEntry::new(Section::Cards, "Fuel cards", "/staff/cards", "card"),
    NavigationEntry::new(Section::Payouts, "Payouts", "/staff/payouts", "wallet").with_heading("Money"),
    NavigationEntry::new(Section::AchFiles, "ACH files", "/staff/ach-files", "document-text"),
    NavigationEntry::new(Section::Returns, "Returns", "/staff/returns", "swap-horizontal"),
    NavigationEntry::new(Section::Payments, "Debtor payments", "/staff/payments", "cash"),
    NavigationEntry::new(Section::Aging, "Aging", "/staff/aging", "hourglass"),
    NavigationEntry::new(Section::Reconciliation, "Reconciliation", "/staff/reconciliation", "checkmark-done"),
    NavigationEntry::new(Section::Imports, "Imports", "/staff/imports", "cloud-upload").with_heading("System"),
    NavigationEntry::new(Section::Jobs, "Failed jobs", "/staff/jobs", "warning"),
    NavigationEntry::new(Section::Audit, "Audit log", "/staff/audit", "list"),
    NavigationEntry::new(Section::Staff, "Staff", "/staff/users", "people"),
];

pub(super) async fn count_open_work(connection: &mut PgConnection) -> ApiResult<Vec<(Section, i64)>> {
    let counts = sqlx::query!(
        r#"SELECT
            (SELECT count(*) FROM (SELECT FROM fuel_cards WHERE status = 'requested'
                UNION ALL SELECT FROM card_statement_entries WHERE resolved_at IS NULL LIMIT $1) f) AS "cards!",
            (SELECT count(*) FROM (SELECT FROM payouts WHERE status = 'pending'
                UNION ALL SELECT FROM payouts WHERE is_awaiting_replacement
                UNION ALL SELECT FROM started_transfers LIMIT $1) p) AS "payouts!",
            (SELECT count(*) FROM (SELECT FROM ach_files WHERE status = 'exported' LIMIT $1) f) AS "ach_files!",
            (SELECT count(*) FROM (SELECT FROM ach_notices WHERE NOT is_resolved LIMIT $1) n) AS "returns!",
            (SELECT count(*) FROM (SELECT FROM debtor_payments WHERE unapplied_cents > 0 LIMIT $1) p) AS "payments!",
            coalesce((SELECT discrepancy_count FROM reconciliation_runs ORDER BY created_at DESC, id DESC LIMIT 1), 0)::bigint
                AS "discrepancies!",
            (SELECT count(*) FROM (SELECT FROM invoices WHERE status IN ('submitted', 'in_review')
                                   ORDER BY submitted_at LIMIT $1) i) AS "review!",
            (SELECT count(*) FROM (SELECT FROM support_threads WHERE waiting_since IS NOT NULL
                                   UNION ALL
                                   SELECT FROM support_messages WHERE kind <> 'text' AND resolved_at IS NULL
                                   LIMIT $1) s) AS "support!",
            (SELECT count(*) FROM (SELECT FROM carriers_needing_action LIMIT $1) c) AS "carriers!",
            (SELECT count(*) FROM (SELECT FROM debtors WHERE private_carrier_id IS NOT NULL AND merged_into_id IS NULL
                                   ORDER BY created_at LIMIT $1) d) AS "debtors!",
            (SELECT count(*) FROM (SELECT FROM jobs WHERE status = 'failed' LIMIT $1) j) AS "jobs!""#,
        MAX_COUNT + 1
    )
    .fetch_one(connection)
    .await?;
    Ok(vec![
        (Section::Review, counts.review),
        (Section::Debtors, counts.debtors),
        (Section::Support, counts.support),
        (Section::Carriers, counts.carriers),
        (Section::Cards, counts.cards),
        (Section::Payouts, counts.payouts),
        (Section::AchFiles, counts.ach_files),
        (Section::Returns, counts.returns),
        (Section::Payments, counts.payments),
        (Section::Reconciliation, counts.discrepancies),
        (Section::Jobs, counts.jobs),
    ])
}
