//! Uploaded paperwork: bills of lading, rate confirmations, receipts and attachments.

mod changes;
mod document;
mod file_type;
mod files;
mod images;
mod inspection;
mod listing;
mod multipart;
mod pending_uploads;
mod rate_confirmation;
mod refusal;
mod rendering;
mod routes;
mod suggestions;
mod upload;

pub use changes::{DocumentTags, delete_document, retag_document};
pub use document::{Document, DocumentType, find_documents, get_document, get_visible_document};
pub use files::{PageSize, build_packet, delete_files, get_document_file, get_page_image};
pub use images::encode_jpeg;
pub use inspection::InspectFiles;
pub use pending_uploads::delete_abandoned_uploads;
pub use rate_confirmation::{CarrierIdentity, RateConfirmation, read_rate_confirmation};
pub use rendering::RenderPage;
pub use routes::{build_file_response, build_page_response, configure_routes};
pub use suggestions::{DocumentSuggestions, find_suggestions};
pub use upload::{NewDocument, save_document};
