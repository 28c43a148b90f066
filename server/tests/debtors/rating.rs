use milecairn::debtors::CreditGrade::{self, A, B, C, D, Unknown};
use milecairn::debtors::{CreditReport, GradeBasis, Rating, calculate_rating};
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;

fn rate(file_grade: CreditGrade, paid_invoice_count: i32, paid_days_to_pay: i32) -> Rating {
    calculate_rating(&CreditReport {
        file_grade,
        file_days_to_pay: Some(32),
        paid_invoice_count,
        paid_days_to_pay: Some(paid_days_to_pay),
    })
}

#[test]
fn four_paid_invoices_leave_the_credit_file_in_force() {
    assert_eq!(rate(B, 4, 90), Rating { grade: B, avg_days_to_pay: Some(32), basis: GradeBasis::CreditFile });
}

#[test]
fn five_slow_payments_lower_the_grade() {
    assert_eq!(rate(B, 5, 50), Rating { grade: C, avg_days_to_pay: Some(50), basis: GradeBasis::PaymentHistory });
}

#[test]
fn fast_payments_set_days_to_pay_but_do_not_raise_the_grade() {
    assert_eq!(rate(C, 5, 12), Rating { grade: C, avg_days_to_pay: Some(12), basis: GradeBasis::CreditFile });
}

#[test]
fn payment_history_grades_change_after_30_40_and_55_days() {
    let grades = [30, 31, 40, 41, 55, 56].map(|days| rate(Unknown, 5, days).grade);
    assert_eq!(grades, [A, B, B, C, C, D]);
}

#[test]
fn grade_is_unknown_without_a_file_grade_or_enough_payments() {
    let rating = rate(Unknown, 4, 20);
    assert_eq!((rating.grade, rating.basis), (Unknown, GradeBasis::None));
}

proptest! {
    #![proptest_config(create_proptest_config(256))]

    #[test]
    fn grade_is_never_better_than_the_file_grade(
        file_grade in prop::sample::select(vec![A, B, C, D]),
        paid_invoice_count in 0..20,
        days in 0..200,
    ) {
        let grade = rate(file_grade, paid_invoice_count, days).grade;
        prop_assert!((file_grade.as_str()..="D").contains(&grade.as_str()));
    }
}
