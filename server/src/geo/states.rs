//! The 50 states and the District of Columbia.

use super::city_name::split_words;

/// Each postal code, with the state's name in lowercase and without spaces.
#[rustfmt::skip]
const STATES: [(&str, &str); 51] = [
    ("AL", "alabama"), ("AK", "alaska"), ("AZ", "arizona"), ("AR", "arkansas"),
    ("CA", "california"), ("CO", "colorado"), ("CT", "connecticut"), ("DE", "delaware"),
    ("DC", "districtofcolumbia"), ("FL", "florida"), ("GA", "georgia"), ("HI", "hawaii"),
    ("ID", "idaho"), ("IL", "illinois"), ("IN", "indiana"), ("IA", "iowa"), ("KS", "kansas"),
    ("KY", "kentucky"), ("LA", "louisiana"), ("ME", "maine"), ("MD", "maryland"),
    ("MA", "massachusetts"), ("MI", "michigan"), ("MN", "minnesota"), ("MS", "mississippi"),
    ("MO", "missouri"), ("MT", "montana"), ("NE", "nebraska"), ("NV", "nevada"),
    ("NH", "newhampshire"), ("NJ", "newjersey"), ("NM", "newmexico"), ("NY", "newyork"),
    ("NC", "northcarolina"), ("ND", "northdakota"), ("OH", "ohio"), ("OK", "oklahoma"),
    ("OR", "oregon"), ("PA", "pennsylvania"), ("RI", "rhodeisland"), ("SC", "southcarolina"),
    ("SD", "southdakota"), ("TN", "tennessee"), ("TX", "texas"), ("UT", "utah"),
    ("VT", "vermont"), ("VA", "virginia"), ("WA", "washington"), ("WV", "westvirginia"),
    ("WI", "wisconsin"), ("WY", "wyoming"),
];

/// Returns the postal code of a state that is given by its code or its name.
pub fn parse_state(text: &str) -> Option<&'static str> {
    let key = split_words(text).concat();
    STATES.iter().find(|(code, name)| code.eq_ignore_ascii_case(&key) || *name == key).map(|(code, _)| *code)
}

/// Returns the postal codes of the states whose code or name starts with the lowercase `prefix`.
pub(super) fn find_states_by_prefix(prefix: &str) -> Vec<&'static str> {
    if let Some(code) = parse_state(prefix) {
        return vec![code];
    }
    let code_prefix = prefix.to_ascii_uppercase();
    STATES
        .iter()
        .filter(|(code, name)| code.starts_with(&code_prefix) || name.starts_with(prefix))
        .map(|(code, _)| *code)
        .collect()
}
