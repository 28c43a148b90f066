//! Classifies the text that labels an amount.

use std::sync::LazyLock;

use regex::Regex;

use super::compile_pattern;
use crate::invoices::ChargeKind;

/// A label for the carrier's pay consists only of these words and `TOTAL_WORDS`.
const PAY_WORDS: &[&str] = &[
    "a",
    "amount",
    "amt",
    "be",
    "carrier",
    "carriers",
    "charge",
    "charges",
    "compensation",
    "contract",
    "cost",
    "costs",
    "dollars",
    "flat",
    "for",
    "freight",
    "in",
    "inclusive",
    "is",
    "load",
    "of",
    "order",
    "pay",
    "payment",
    "payout",
    "price",
    "rate",
    "rates",
    "s",
    "shipment",
    "the",
    "this",
    "to",
    "trip",
    "truck",
    "upon",
    "us",
    "usd",
    "you",
    "your",
];
const TOTAL_WORDS: &[&str] = &[
    "adjusted",
    "agreed",
    "all",
    "amended",
    "balance",
    "confirmed",
    "due",
    "final",
    "grand",
    "negotiated",
    "net",
    "new",
    "paid",
    "payable",
    "revised",
    "total",
    "totals",
    "updated",
];
/// Without one of these, "Total" can be a weight or a count.
const MONEY_WORDS: &[&str] = &[
    "amount",
    "amt",
    "charge",
    "charges",
    "compensation",
    "cost",
    "costs",
    "due",
    "flat",
    "pay",
    "payable",
    "payment",
    "payout",
    "price",
    "rate",
    "rates",
    "usd",
];

/// Terms and conditions: the amount is a penalty, a limit or an option, not this load's pay.
static CONDITION: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"\b(quick ?pay|penalt\w*|fine[sd]?|late|fail\w*|tonu|advance fees?|damages|not used|if|unless|up to|max(imum)?|min(imum)?|insur\w*|liabilit\w*|value|coverage|reduc\w*|cancel\w*|c\.?o\.?d|customer (rate|charges?|total)|previous|original|was)\b",
    )
});
static TOTAL_SENTENCE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"\b(total|agreed|all[- ]in(clusive)?|flat)( carrier)?( (rate|sum|amount|compensation|pay|price))?( for this (load|shipment))? (of|is|will be|shall be):?\s*$",
    )
});
static CHARGE_PATTERNS: LazyLock<[(Regex, ChargeKind); 7]> = LazyLock::new(|| {
    [
        (r"\b(advances?|com ?che(ck|k)|efs|t-?chek)\b", ChargeKind::BrokerAdvance),
        (r"\b(line ?-?haul|base (rate|pay|freight)|freight ?- ?flat)\b", ChargeKind::Linehaul),
        (r"\b(fuel|fsc)\b", ChargeKind::FuelSurcharge),
        (r"\bdetention\b", ChargeKind::Detention),
        (r"\blay ?over\b", ChargeKind::Layover),
        (r"\b(lumper|unloading)\b", ChargeKind::Lumper),
        (
            r"\b(tarp\w*|stop[- ]?(offs?|charge|pay)|(extra|additional) (stop|pick|drop)s?|driver assist|accessorials?|tolls?|permits?|wash ?out|scale|hazmat|escort|bonus)\b",
            ChargeKind::Other,
        ),
    ]
    .map(|(pattern, kind)| (compile_pattern(pattern), kind))
});
static POLICY_VERB: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"\b(is|are|will|shall|may|pays)\b"));
static SUBTOTAL: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"\bsub[- ]?total\b"));

#[derive(Clone, Copy, PartialEq)]
pub enum Label {
    Total { names_money: bool },
    Subtotal,
    Charge(ChargeKind),
    Condition,
    Unknown,
}

pub fn classify_label(text: &str) -> Label {
    if mentions_condition(text) {
        return Label::Condition;
    }
    if SUBTOTAL.is_match(text) {
        return Label::Subtotal;
    }
    let charge_kind = CHARGE_PATTERNS.iter().find(|(pattern, _)| pattern.is_match(text)).map(|(_, kind)| *kind);
    // "Layover is paid at a flat rate of" states a policy, not a charge.
    if charge_kind.is_some_and(|kind| kind != ChargeKind::Linehaul) && POLICY_VERB.is_match(text) {
        return Label::Condition;
    }
    if TOTAL_SENTENCE.is_match(text) {
        return Label::Total { names_money: true };
    }
    let words = split_label_words(text);
    let has_word_in = |vocabulary: &[&str]| words.iter().any(|word| vocabulary.contains(&word.as_str()));
    let is_pay_label =
        words.iter().all(|word| PAY_WORDS.contains(&word.as_str()) || TOTAL_WORDS.contains(&word.as_str()));
    if is_pay_label && has_word_in(TOTAL_WORDS) {
        return Label::Total { names_money: has_word_in(MONEY_WORDS) };
    }
    if is_pay_label && (has_word_in(MONEY_WORDS) || words == ["freight"]) {
        return Label::Charge(ChargeKind::Linehaul);
    }
    charge_kind.map_or(Label::Unknown, Label::Charge)
}

pub fn mentions_condition(text: &str) -> bool {
    CONDITION.is_match(text)
}

/// The words of the last field in `text`, without remarks in parentheses:
/// "Miles: 520 Total (incl. fuel):" gives `["total"]`.
fn split_label_words(text: &str) -> Vec<String> {
    static REMARK: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"\([^)]*\)|\b(incl\.?|including|includes) .*"));
    let text = REMARK.replace_all(text, " ");
    text.split(|character: char| character.is_ascii_digit() || matches!(character, '|' | ';' | '•' | '·'))
        .rfind(|field| field.chars().any(char::is_alphabetic))
        .unwrap_or_default()
        .split(|character: char| !character.is_alphabetic())
        .filter(|word| !word.is_empty())
        .map(str::to_lowercase)
        .collect()
}
