/// A column that an importer reads.
#[derive(Debug, Clone, Copy)]
pub struct Column {
    pub name: &'static str,
    /// Other headers for the same column. When a file has several, the earliest one wins.
    pub aliases: &'static [&'static str],
    pub is_required: bool,
}

impl Column {
    pub const fn required(name: &'static str, aliases: &'static [&'static str]) -> Self {
        Self { name, aliases, is_required: true }
    }

    pub const fn optional(name: &'static str, aliases: &'static [&'static str]) -> Self {
        Self { name, aliases, is_required: false }
    }

    /// Returns the index of this column among headers that `normalize_label` has processed.
    pub(super) fn find_index(&self, normalized_headers: &[String]) -> Option<usize> {
        std::iter::once(&self.name).chain(self.aliases).find_map(|label| {
            let label = normalize_label(label);
            normalized_headers.iter().position(|header| *header == label)
        })
    }
}

/// Keeps lowercase letters and digits, and spells out `#` so that `Card #` differs from `Card`.
pub(super) fn normalize_label(label: &str) -> String {
    label
        .replace('#', "number")
        .chars()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}
