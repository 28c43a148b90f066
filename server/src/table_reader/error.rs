/// A fault that prevents reading the whole file.
#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum TableError {
    #[error("The file is empty.")]
    Empty,
    #[error("The file is not UTF-8 text or an Excel workbook. Save it as \"CSV UTF-8\" or as .xlsx.")]
    NotText,
    #[error("The workbook cannot be opened ({0}). Remove its password, if any, and save it again.")]
    UnreadableWorkbook(String),
    #[error("The workbook is damaged, or holds too many cells to open. Save its sheet as \"CSV UTF-8\".")]
    UndecodableWorkbook,
    #[error("Row {0} is longer than 64 KB, or opens a quotation mark that it does not close.")]
    RowTooLong(usize),
    #[error("An import is limited to 2,000,000 rows. Split the file and import each part.")]
    TooManyRows,
    #[error("The CSV file cannot be read ({0}).")]
    UnreadableCsv(String),
    #[error("No header row has these required columns: {}.", .0.join(", "))]
    MissingColumns(Vec<&'static str>),
    #[error("Row {0} opens a quotation mark that it does not close.")]
    UnclosedQuote(usize),
    #[error("Sheets \"{0}\" and \"{1}\" both hold a table to import. Save each as its own file.")]
    SeveralSheets(String, String),
}

const MAX_QUOTED_CHARACTERS: usize = 60;

/// A fault in one cell. It invalidates that row only.
#[derive(Debug, Clone, PartialEq, Eq, thiserror::Error)]
#[error("{0}")]
pub struct CellError(String);

impl CellError {
    pub fn new(column_name: &str, value: Option<&str>, problem: &str) -> Self {
        Self(match value {
            Some(value) => {
                let excerpt: String = value.chars().take(MAX_QUOTED_CHARACTERS).collect();
                format!("{column_name} \"{excerpt}\" {problem}")
            }
            None => format!("{column_name} {problem}"),
        })
    }
}
