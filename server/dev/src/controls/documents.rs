//! Sample papers for the preview's scanner and pickers. The query parameters are the fields of
//! `Shipment`, in camelCase; each has a default.

use actix_web::{HttpResponse, get, web};
use milecairn_testing::samples::{
    Shipment, scan_to_jpeg, write_bill_of_lading, write_lumper_receipt, write_rate_confirmation,
};

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(get_sample);
}

#[get("/samples/{name:rate-confirmation|bill-of-lading|lumper-receipt}.{extension:pdf|jpg}")]
async fn get_sample(
    path: web::Path<(String, String)>,
    shipment: web::Query<Shipment>,
) -> actix_web::Result<HttpResponse> {
    let (name, extension) = path.into_inner();
    let write_sample = match name.as_str() {
        "rate-confirmation" => write_rate_confirmation,
        "bill-of-lading" => write_bill_of_lading,
        _ => write_lumper_receipt,
    };
    let (media_type, file) = web::block(move || match extension.as_str() {
        "pdf" => ("application/pdf", write_sample(&shipment)),
        _ => ("image/jpeg", scan_to_jpeg(write_sample(&shipment))),
    })
    .await?;
    Ok(HttpResponse::Ok().content_type(media_type).body(file))
}
