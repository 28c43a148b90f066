mod date_ranges;
mod figures;
mod history;
