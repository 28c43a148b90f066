use jiff::civil::Date;

use super::column::{Column, normalize_label};
use super::dates::{DateOrder, infer_date_order, parse_date_time};
use super::decimals::DecimalMark;
use super::header::Header;
use super::row::Row;

const TOTAL_LABELS: [&str; 5] = ["total", "totals", "subtotal", "grandtotal", "sum"];

/// The requested columns of a file's data rows.
#[derive(Debug)]
pub struct Table {
    /// The requested columns that the file has.
    column_names: Vec<&'static str>,
    title_rows: Vec<Vec<String>>,
    row_numbers: Vec<usize>,
    /// All cells in row order. One buffer keeps a large file near its own size in memory.
    cell_text: String,
    cell_offsets: Vec<usize>,
    pub(super) overlong_row_numbers: Vec<usize>,
    pub(super) decimal_mark: DecimalMark,
    /// Parallel to `column_names`.
    date_orders: Vec<DateOrder>,
}

impl Table {
    pub(super) fn new(columns: &[Column], header: &Header, top_rows: &[Vec<String>]) -> Self {
        Self {
            column_names: columns
                .iter()
                .zip(&header.cell_indexes)
                .filter_map(|(column, index)| index.map(|_| column.name))
                .collect(),
            title_rows: top_rows[..header.row_index].to_vec(),
            row_numbers: Vec::new(),
            cell_text: String::new(),
            cell_offsets: vec![0],
            overlong_row_numbers: Vec::new(),
            decimal_mark: DecimalMark::Point,
            date_orders: Vec::new(),
        }
    }

    /// Stores a row, unless it is blank, a repeated header or a total.
    pub(super) fn push_row(&mut self, row_number: usize, cells: &[String], header: &Header) {
        let Some(first_value) = cells.iter().find(|cell| !cell.trim().is_empty()) else {
            return;
        };
        if cells == header.cells || TOTAL_LABELS.contains(&normalize_label(first_value).as_str()) {
            return;
        }
        self.row_numbers.push(row_number);
        for &index in header.cell_indexes.iter().flatten() {
            append_words(&mut self.cell_text, cells.get(index).map_or("", String::as_str));
            self.cell_offsets.push(self.cell_text.len());
        }
    }

    pub fn rows(&self) -> impl ExactSizeIterator<Item = Row<'_>> {
        self.row_numbers.iter().enumerate().map(|(index, &number)| Row::new(self, index, number))
    }

    /// Rows left out because they have more values than the header, so their columns are shifted.
    pub fn overlong_row_numbers(&self) -> &[usize] {
        &self.overlong_row_numbers
    }

    /// Returns the date after `label` above the header, in the same cell or in a later one.
    pub fn find_title_date(&self, label: &str) -> Option<Date> {
        let label = normalize_label(label);
        self.title_rows.iter().find_map(|cells| {
            let (index, inline_value) = cells.iter().enumerate().find_map(|(index, cell)| {
                let (name, value) = cell.split_once(':').unwrap_or((cell, ""));
                (normalize_label(name) == label).then_some((index, value))
            })?;
            std::iter::once(inline_value)
                .chain(cells[index + 1..].iter().map(String::as_str))
                .map(str::trim)
                .find(|value| !value.is_empty())
                .and_then(|value| parse_date_time(value, infer_date_order(std::iter::once(value))))
                .map(|date_time| date_time.date())
        })
    }

    pub(super) fn get_cell(&self, row_index: usize, column: &Column) -> Option<&str> {
        let cell_index = row_index * self.column_names.len() + self.find_column_index(column)?;
        Some(&self.cell_text[self.cell_offsets[cell_index]..self.cell_offsets[cell_index + 1]])
    }

    /// Each column decides for itself: a load number such as `27-01-12` says nothing about the dates beside it.
    pub(super) fn infer_date_orders(&mut self) {
        let column_count = self.column_names.len();
        self.date_orders =
            (0..column_count).map(|index| infer_date_order(self.cells().skip(index).step_by(column_count))).collect();
    }

    pub(super) fn get_date_order(&self, column: &Column) -> DateOrder {
        self.find_column_index(column).map_or(DateOrder::MonthFirst, |index| self.date_orders[index])
    }

    fn find_column_index(&self, column: &Column) -> Option<usize> {
        self.column_names.iter().position(|&name| name == column.name)
    }

    pub(super) fn cells(&self) -> impl Iterator<Item = &str> {
        self.cell_offsets.windows(2).map(|bounds| &self.cell_text[bounds[0]..bounds[1]])
    }
}

/// Appends `cell` with padding removed and each run of spaces or control characters as one space.
fn append_words(buffer: &mut String, cell: &str) {
    let words = cell
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty());
    for (index, word) in words.enumerate() {
        if index > 0 {
            buffer.push(' ');
        }
        buffer.push_str(word);
    }
}
