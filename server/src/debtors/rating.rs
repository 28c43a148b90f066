//! The rule that turns the credit file and the payment history into a grade.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// With fewer paid invoices than this, the payment history is ignored.
const MIN_PAID_INVOICE_COUNT: i32 = 5;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "credit_grade")]
pub enum CreditGrade {
    A,
    B,
    C,
    D,
    #[serde(rename = "unknown")]
    #[sqlx(rename = "unknown")]
    Unknown,
}

impl CreditGrade {
    pub const ALL: [Self; 5] = [Self::A, Self::B, Self::C, Self::D, Self::Unknown];

    pub fn as_str(self) -> &'static str {
        match self {
            Self::A => "A",
            Self::B => "B",
            Self::C => "C",
            Self::D => "D",
            Self::Unknown => "unknown",
        }
    }

    pub fn parse(text: &str) -> Option<Self> {
        Self::ALL.into_iter().find(|grade| grade.as_str().eq_ignore_ascii_case(text.trim()))
    }

    fn from_days_to_pay(days_to_pay: i32) -> Self {
        match days_to_pay {
            ..=30 => Self::A,
            31..=40 => Self::B,
            41..=55 => Self::C,
            _ => Self::D,
        }
    }

    /// `Unknown` is neither better nor worse than any grade.
    fn is_worse_than(self, other: Self) -> bool {
        self != Self::Unknown && self as u8 > other as u8
    }
}

/// Which input decided the grade.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "grade_basis", rename_all = "snake_case")]
pub enum GradeBasis {
    CreditFile,
    PaymentHistory,
    None,
}

/// What a credit source knows about a debtor.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct CreditReport {
    pub file_grade: CreditGrade,
    pub file_days_to_pay: Option<i32>,
    /// Invoices that the debtor paid to the factor in the last year.
    pub paid_invoice_count: i32,
    /// Their mean time from invoice date to payment.
    pub paid_days_to_pay: Option<i32>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Rating {
    pub grade: CreditGrade,
    pub avg_days_to_pay: Option<i32>,
    pub basis: GradeBasis,
}

pub fn is_payment_history_sufficient(paid_invoice_count: i32) -> bool {
    paid_invoice_count >= MIN_PAID_INVOICE_COUNT
}

/// With a sufficient payment history, days to pay come from it and the grade is the worse of the two.
pub fn calculate_rating(report: &CreditReport) -> Rating {
    let paid_days_to_pay = report.paid_days_to_pay.filter(|_| is_payment_history_sufficient(report.paid_invoice_count));
    let (grade, basis) = match paid_days_to_pay.map(CreditGrade::from_days_to_pay) {
        Some(history_grade) if !report.file_grade.is_worse_than(history_grade) => {
            (history_grade, GradeBasis::PaymentHistory)
        }
        _ if report.file_grade == CreditGrade::Unknown => (CreditGrade::Unknown, GradeBasis::None),
        _ => (report.file_grade, GradeBasis::CreditFile),
    };
    Rating { grade, avg_days_to_pay: paid_days_to_pay.or(report.file_days_to_pay), basis }
}
