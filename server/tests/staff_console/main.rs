mod audit;
mod carriers;
mod debtors;
mod import_limits;
mod imports;
mod jobs;
mod review;
mod security;
mod sign_in;

#[track_caller]
fn assert_contains(page: &str, expected_text: &str) {
    assert!(page.contains(expected_text), "expected {expected_text:?} in:\n{page}");
}
