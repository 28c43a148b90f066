use std::fmt;

use clap::ValueEnum;

#[derive(Debug, Clone, Copy, PartialEq, Eq, ValueEnum)]
pub enum ImportKind {
    Stations,
    Debtors,
    Loads,
    CardTransactions,
    AchReturns,
}

impl ImportKind {
    pub const ALL: [Self; 5] = [Self::Stations, Self::Debtors, Self::Loads, Self::CardTransactions, Self::AchReturns];

    pub fn find_by_name(name: &str) -> Option<Self> {
        Self::from_str(name, false).ok()
    }

    pub fn get_label(self) -> &'static str {
        match self {
            Self::Stations => "Diesel prices",
            Self::Debtors => "Credit file",
            Self::Loads => "Loads",
            Self::CardTransactions => "Card transactions",
            Self::AchReturns => "ACH returns",
        }
    }
}

/// Writes the name used on the command line, in URLs and in the database.
impl fmt::Display for ImportKind {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(self.to_possible_value().ok_or(fmt::Error)?.get_name())
    }
}
