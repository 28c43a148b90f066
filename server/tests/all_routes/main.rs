//! Properties of every route of the API and the staff console: access, isolation and malformed input.

mod console_crawler;
mod console_input;
mod console_scenario;
mod isolation;
mod malformed_input;
mod multipart_input;
mod route_table;
mod scenario;
mod unusual_values;
