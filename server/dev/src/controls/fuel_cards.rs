//! The stand-in pump, which calls the real webhook over HTTP, and the staff's issuing of a card.

use actix_web::{HttpRequest, HttpResponse, get, post, web};
use anyhow::Context;
use milecairn::audit::Actor;
use milecairn::error::{ApiError, ApiResult};
use milecairn::fuel_cards::{self, Authorization, CardEvent, IssuedCard, Product, ProductLine, Purchase};
use milecairn::state::AppState;
use milecairn_testing::fixtures::fuel_cards::{
    CardFixture, TestCard, WEBHOOK_PATH, build_fuel_line, build_purchase, create_card, generate_processor_id,
    sign_card_event,
};
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

const CARD_PRICE_MILLS: i64 = 3_299;
const POSTED_PRICE_MILLS: i64 = 3_739;
const STORE_ITEMS_CENTS: i64 = 3_850;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(list_cards).service(issue_card).service(use_pump).service(create_card_fixture);
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
enum PumpAction {
    /// Authorizes an open amount, dispenses up to it, and settles.
    #[default]
    Diesel,
    /// Authorizes the price of the gallons, and does not settle.
    Hold,
    StoreItems,
    Refund,
}

#[derive(Deserialize)]
struct PumpRequest {
    #[serde(default)]
    action: PumpAction,
    gallons: Option<u16>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CardFixtureRequest {
    carrier_id: Uuid,
    is_for_driver: Option<bool>,
}

#[get("/fuel-cards")]
async fn list_cards(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let cards: Vec<Value> = sqlx::query_scalar(
        "SELECT json_build_object('id', card.id, 'carrierId', carrier_id, 'legalName', legal_name,
                                  'last4', last4, 'status', card.status)
         FROM fuel_cards card JOIN carriers ON carriers.id = carrier_id
         WHERE card.status <> 'closed' ORDER BY requested_at",
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(HttpResponse::Ok().json(cards))
}

/// Also gives a carrier that has no credit limit the default one.
#[post("/fuel-cards/{id}/issue")]
async fn issue_card(state: web::Data<AppState>, card_id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let issued = IssuedCard {
        processor_card_id: generate_processor_id("card"),
        last4: rand::random_range(1000..10_000).to_string(),
    };
    let mut transaction = state.pool.begin().await?;
    let carrier_id = fuel_cards::issue_card(&mut transaction, now, Actor::System, *card_id, &issued).await?;
    if fuel_cards::get_fuel_account(&mut transaction, now, carrier_id).await?.credit_limit_cents == 0 {
        let limit_cents = CardFixture::default().credit_limit_cents;
        fuel_cards::set_credit_limit(&mut transaction, now, Actor::System, carrier_id, limit_cents).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/fixtures/fuel-card")]
async fn create_card_fixture(
    state: web::Data<AppState>,
    body: web::Json<CardFixtureRequest>,
) -> ApiResult<HttpResponse> {
    let driver_id: Option<Uuid> = sqlx::query_scalar("SELECT id FROM users WHERE carrier_id = $1 AND role = 'driver'")
        .bind(body.carrier_id)
        .fetch_optional(&state.pool)
        .await?;
    let fixture = match body.is_for_driver {
        Some(true) => {
            CardFixture { last4: "5518".to_owned(), user_id: driver_id, truck_unit: None, ..Default::default() }
        }
        _ => CardFixture { truck_unit: Some("101".to_owned()), ..Default::default() },
    };
    let card = create_card(&state, state.clock.now(), body.carrier_id, fixture).await?;
    Ok(HttpResponse::Ok().json(json!({ "id": card.id })))
}

/// Answers with the webhook's decision, and `totalCents` when money moved.
#[post("/fuel-cards/{id}/pump")]
async fn use_pump(
    state: web::Data<AppState>,
    request: HttpRequest,
    card_id: web::Path<Uuid>,
    body: web::Json<PumpRequest>,
) -> ApiResult<web::Json<Value>> {
    let processor_card_id =
        sqlx::query_scalar("SELECT processor_card_id FROM fuel_cards WHERE id = $1 AND last4 IS NOT NULL")
            .bind(*card_id)
            .fetch_optional(&state.pool)
            .await?
            .ok_or_else(|| ApiError::not_found("card_not_found", "no issued card has this id"))?;
    let pump = Pump {
        state: &state,
        webhook_url: format!("http://{}{WEBHOOK_PATH}", request.app_config().local_addr()),
        card: TestCard { id: *card_id, processor_card_id },
    };
    Ok(web::Json(pump.run_action(body.action, i64::from(body.gallons.unwrap_or(100)) * 1000).await?))
}

struct Pump<'a> {
    state: &'a AppState,
    /// This server's own listening address.
    webhook_url: String,
    card: TestCard,
}

impl Pump<'_> {
    async fn run_action(&self, action: PumpAction, milligallons: i64) -> anyhow::Result<Value> {
        let purchase = self.build_sale(action, milligallons);
        if action == PumpAction::Refund {
            let total_cents = purchase.total_cents;
            self.send_event(&generate_processor_id("evt"), &self.card.build_refund(purchase)).await?;
            return Ok(json!({ "approved": true, "totalCents": -total_cents }));
        }

        let authorization = Authorization {
            products: purchase.lines.iter().map(|line| line.product).collect(),
            ..self.card.build_authorization((action != PumpAction::Diesel).then_some(purchase.total_cents))
        };
        let authorization_id = generate_processor_id("evt");
        let mut decision = self.send_event(&authorization_id, &CardEvent::Authorization(authorization)).await?;
        if decision["approved"] == false || action == PumpAction::Hold {
            return Ok(decision);
        }

        let approved_cents = decision["approvedCents"].as_i64().context("the decision has no approvedCents")?;
        let approved_milligallons = approved_cents * 10_000 / CARD_PRICE_MILLS;
        let purchase = self.build_sale(action, milligallons.min(approved_milligallons));
        decision["totalCents"] = purchase.total_cents.into();
        self.send_event(&generate_processor_id("evt"), &self.card.build_settlement(Some(&authorization_id), purchase))
            .await?;
        Ok(decision)
    }

    fn build_sale(&self, action: PumpAction, milligallons: i64) -> Purchase {
        let line = match action {
            PumpAction::StoreItems => ProductLine {
                product: Product::Other,
                milligallons: 0,
                card_price_mills: None,
                posted_price_mills: None,
                amount_cents: STORE_ITEMS_CENTS,
            },
            _ => build_fuel_line(Product::Diesel, milligallons, CARD_PRICE_MILLS, POSTED_PRICE_MILLS),
        };
        build_purchase(self.state.clock.now(), vec![line])
    }

    async fn send_event(&self, event_id: &str, event: &CardEvent) -> anyhow::Result<Value> {
        let request = reqwest::Client::builder().no_proxy().build()?.post(&self.webhook_url);
        let request =
            sign_card_event(request, &self.state.card_webhook_secret, self.state.clock.now(), event_id, event);
        let body = request.send().await?.error_for_status()?.bytes().await?;
        Ok(serde_json::from_slice(&body).unwrap_or_default())
    }
}
