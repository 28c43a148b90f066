use milecairn::csv_writer::{CsvCell, CsvWriter};

fn write_cells(cells: &[CsvCell]) -> String {
    let mut writer = CsvWriter::new(&["Header"]);
    writer.write_row(cells);
    let text = String::from_utf8(writer.into_bytes()).unwrap();
    text.strip_prefix("\u{feff}Header\r\n").unwrap().trim_end().to_owned()
}

#[test]
fn formulas_stay_text() {
    for formula in ["=1+1", "+1", "-1+1", "@SUM(A1)", " =1", "\t1"] {
        assert_eq!(write_cells(&[CsvCell::text(formula)]), format!("'{formula}"));
    }
}

#[test]
fn negative_amounts_stay_numbers() {
    let cells = [CsvCell::cents(-5), CsvCell::decimal(97_900, 3), CsvCell::decimal(-7, 0)];

    assert_eq!(write_cells(&cells), "-0.05,97.900,-7");
}

#[test]
fn delimiters_and_quotes_are_escaped() {
    assert_eq!(write_cells(&[CsvCell::text("A \"B\", Inc")]), "\"A \"\"B\"\", Inc\"");
}
