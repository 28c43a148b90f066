//! The OpenAPI description, collected from the handlers.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{ContentBuilder, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::error::ErrorResponse;
use crate::events::EventMessage;

#[derive(OpenApi)]
#[openapi(
    info(title = "Milecairn API", description = "The API of the Milecairn app."),
    components(schemas(ErrorResponse, EventMessage)),
    security(("sessionToken" = []))
)]
struct ApiDescription;

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let (_, mut openapi) = App::new()
        .into_utoipa_app()
        .openapi(ApiDescription::openapi())
        .configure(super::configure_api_routes)
        .split_for_parts();
    openapi.info.license = None;
    openapi
        .components
        .get_or_insert_default()
        .add_security_scheme("sessionToken", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));

    let error_content = ContentBuilder::new().schema(Some(Ref::from_schema_name("ErrorResponse"))).build();
    let error_response = ResponseBuilder::new().description("Error").content("application/json", error_content).build();
    for path in openapi.paths.paths.values_mut() {
        let operations = [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    openapi
}
