//! Normalization of city names. The data builder includes this file, so that it merges its
//! sources by the same key that the server searches by.

use deunicode::deunicode;

/// Splits `text` into lowercase ASCII words, dropping accents and punctuation.
pub fn split_words(text: &str) -> Vec<String> {
    deunicode(text)
        .to_ascii_lowercase()
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}

/// Builds the lookup key of a name. It has no spaces, so "Mc Allen" equals "McAllen".
pub fn build_name_key(words: &[String]) -> String {
    let key: String = words.iter().map(|word| expand_abbreviation(word)).collect();
    match key.as_str() {
        "newyork" | "nyc" => "newyorkcity".to_owned(),
        _ => key,
    }
}

fn expand_abbreviation(word: &str) -> &str {
    match word {
        "st" => "saint",
        "ste" => "sainte",
        "ft" => "fort",
        "mt" => "mount",
        _ => word,
    }
}
