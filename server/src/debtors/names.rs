//! The forms of a company name that search and matching compare.

use deunicode::deunicode;

const LEGAL_SUFFIXES: [&str; 11] =
    ["co", "company", "corp", "corporation", "inc", "incorporated", "limited", "llc", "llp", "lp", "ltd"];

/// Words that a large share of brokers have in their names. Their trigrams would match most rows.
const INDUSTRY_WORDS: [&str; 16] = [
    "and",
    "brokerage",
    "brokers",
    "cargo",
    "express",
    "freight",
    "group",
    "lines",
    "logistics",
    "services",
    "shipping",
    "solutions",
    "systems",
    "transport",
    "transportation",
    "trucking",
];

/// Returns lowercase ASCII words without a leading "the" or a legal suffix:
/// `The O'Neil & Peña Co., L.L.C.` gives `oneil and pena`.
pub fn normalize_name(name: &str) -> String {
    let ascii_name = deunicode(name).to_ascii_lowercase().replace(['\'', '.'], "").replace('&', " and ");
    let all_words: Vec<&str> = ascii_name
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();

    let mut words = all_words.as_slice();
    if let ["the", _, ..] = words {
        words = &words[1..];
    }
    while words.len() > 1 && LEGAL_SUFFIXES.contains(&words[words.len() - 1]) {
        words = &words[..words.len() - 1];
    }
    words.join(" ")
}

/// Removes the industry words from `normalized_name`, unless it has no others.
pub fn get_distinctive_name(normalized_name: &str) -> String {
    let words: Vec<&str> = normalized_name.split(' ').filter(|word| !INDUSTRY_WORDS.contains(word)).collect();
    if words.is_empty() { normalized_name.to_owned() } else { words.join(" ") }
}
