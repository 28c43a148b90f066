//! Spatial navigation between the cells of a document.

use crate::pdf::{TextCell, TextLine};

/// In points. A right-aligned value can miss its left-aligned heading by a little.
const COLUMN_SLACK: f64 = 10.0;
/// Columns with different line spacing interleave, so a neighbor can be two lines away.
const NEIGHBOR_LINE_COUNT: usize = 2;

#[derive(Clone, Copy)]
pub struct Grid<'a> {
    lines: &'a [TextLine],
}

#[derive(Clone, Copy)]
pub struct Cell<'a> {
    grid: Grid<'a>,
    index: usize,
    pub line_index: usize,
    pub text: &'a str,
    pub bounds: &'a TextCell,
}

impl<'a> Grid<'a> {
    pub fn new(lines: &'a [TextLine]) -> Self {
        Self { lines }
    }

    pub fn iter_cells(self) -> impl Iterator<Item = Cell<'a>> {
        (0..self.lines.len()).flat_map(move |line_index| self.iter_line(line_index))
    }

    fn iter_line(self, line_index: usize) -> impl DoubleEndedIterator<Item = Cell<'a>> {
        let cells = self.lines.get(line_index).map_or(&[][..], |line| &line.cells);
        cells.iter().enumerate().map(move |(index, bounds)| Cell {
            grid: self,
            index,
            line_index,
            text: &bounds.text,
            bounds,
        })
    }
}

impl<'a> Cell<'a> {
    pub fn iter_line(self) -> impl Iterator<Item = Cell<'a>> {
        self.grid.iter_line(self.line_index)
    }

    /// The cells to the left, nearest first.
    pub fn iter_left(self) -> impl Iterator<Item = Cell<'a>> {
        self.grid.iter_line(self.line_index).rev().skip_while(move |cell| cell.index >= self.index)
    }

    pub fn find_right(self) -> Option<Cell<'a>> {
        self.iter_line().nth(self.index + 1)
    }

    pub fn find_above(self) -> Option<Cell<'a>> {
        self.iter_above(NEIGHBOR_LINE_COUNT).next()
    }

    pub fn find_below(self) -> Option<Cell<'a>> {
        (1..=NEIGHBOR_LINE_COUNT).find_map(|offset| self.find_in_column(self.line_index + offset))
    }

    /// The cells of this column in the previous `line_count` lines, nearest first.
    pub fn iter_above(self, line_count: usize) -> impl Iterator<Item = Cell<'a>> {
        self.iter_previous_lines(line_count).filter_map(move |index| self.find_in_column(index))
    }

    /// The cells that can head this cell's section, nearest first: those to its left, then
    /// those of the previous `line_count` lines that do not start to its right.
    pub fn iter_headings(self, line_count: usize) -> impl Iterator<Item = Cell<'a>> {
        let above = self
            .iter_previous_lines(line_count)
            .flat_map(move |line_index| self.grid.iter_line(line_index).rev())
            .filter(move |cell| cell.bounds.left < self.bounds.right);
        self.iter_left().chain(above)
    }

    fn iter_previous_lines(self, line_count: usize) -> impl Iterator<Item = usize> {
        (self.line_index.saturating_sub(line_count)..self.line_index).rev()
    }

    fn find_in_column(self, line_index: usize) -> Option<Cell<'a>> {
        let measure_overlap =
            |cell: &Cell| cell.bounds.right.min(self.bounds.right) - cell.bounds.left.max(self.bounds.left);
        self.grid
            .iter_line(line_index)
            .filter(|cell| measure_overlap(cell) > -COLUMN_SLACK)
            .max_by(|first, second| measure_overlap(first).total_cmp(&measure_overlap(second)))
    }
}
