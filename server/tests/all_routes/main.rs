//! Properties of every route in the OpenAPI description: access, isolation and malformed input.

mod isolation;
mod malformed_input;
mod route_table;
mod scenario;
