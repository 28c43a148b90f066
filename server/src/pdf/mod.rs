//! Reading, rendering and writing PDF files. Synchronous and CPU-bound, with no I/O.

mod annotations;
mod canvas;
mod fonts;
mod invoice_page;
mod reader;
mod text;
mod writer;

pub use canvas::{Canvas, Color, Frame};
pub use fonts::TextStyle;
pub use invoice_page::{InvoiceLine, InvoicePage, Party, write_invoice_pages};
pub use reader::{OpenError, PdfReader};
pub use text::{TextCell, TextLine};
pub use writer::{LETTER_SIZE, PdfWriter};
