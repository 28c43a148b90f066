//! Two cards with six months of purchases, repaid weekly.

use jiff::{SignedDuration, Timestamp};
use milecairn::audit::Actor;
use milecairn::auth::Owner;
use milecairn::fuel_cards::{self, Authorization, Completion, Merchant, Product, Purchase};
use milecairn::state::AppState;
use milecairn_testing::fixtures::fuel_cards::{
    CardFixture, TestCard, build_fuel_line, build_purchase, create_card, generate_processor_id,
};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use super::Demo;

const HISTORY_DAY_COUNT: i64 = 184;

/// Name, city, state and a typical posted price in mills.
const STOPS: [(&str, &str, &str, i64); 9] = [
    ("Prairie Lantern", "Grand Island", "NE", 3_729),
    ("Big Heron Fuel", "Ogallala", "NE", 3_699),
    ("Tin Rooster", "Avoca", "IA", 3_689),
    ("Wagonmark Plaza", "Salina", "KS", 3_789),
    ("Old Spur Truck Stop", "Joplin", "MO", 3_559),
    ("Red Mesa Travel Stop", "Limon", "CO", 3_889),
    ("Cimarron Fuel Yard", "Tulsa", "OK", 3_459),
    ("Bluestem Plaza", "Denton", "TX", 3_499),
    ("Ozark Gate", "Russellville", "AR", 3_579),
];

pub async fn load_fuel_cards(demo: &Demo<'_>) -> anyhow::Result<()> {
    let Demo { state, now, .. } = *demo;
    let owner = demo.carriers.owner;
    let issued_at = now - SignedDuration::from_hours(24 * (HISTORY_DAY_COUNT + 1));
    let mut cards = Vec::new();
    for (last4, user_id, truck_unit) in [("7302", owner.user_id, "101"), ("5518", demo.carriers.driver.user_id, "102")]
    {
        let fixture = CardFixture {
            last4: last4.to_owned(),
            user_id: Some(user_id),
            truck_unit: Some(truck_unit.to_owned()),
            daily_limit_cents: 150_000,
            credit_limit_cents: 750_000,
            ..Default::default()
        };
        cards.push(create_card(state, issued_at, owner.carrier_id, fixture).await?);
    }
    create_card(
        state,
        issued_at,
        demo.carriers.suspended_owner.carrier_id,
        CardFixture { last4: "0541".to_owned(), ..Default::default() },
    )
    .await?;

    let mut random = StdRng::seed_from_u64(7302);
    for age_days in (0..HISTORY_DAY_COUNT).rev() {
        let time =
            now - SignedDuration::from_hours(24 * age_days) - SignedDuration::from_mins(random.random_range(60..300));
        if age_days % 7 == 5 {
            repay_balance(state, time, owner, &format!("ACH-{}", 48_400 - age_days)).await?;
        }
        // The two trucks take turns, and both rest on every fifth day.
        if age_days % 5 != 4 {
            settle_purchase(state, &cards[(age_days % 5 % 2) as usize], generate_purchase(&mut random, time)).await?;
        }
    }

    let store_items = Authorization {
        products: vec![Product::Other],
        merchant: build_stop_merchant(4),
        ..cards[0].build_authorization(Some(3_850))
    };
    authorize_purchase(state, now - SignedDuration::from_hours(26), &store_items).await?;
    let pump_hold = Authorization { merchant: build_stop_merchant(3), ..cards[1].build_authorization(Some(35_000)) };
    authorize_purchase(state, now - SignedDuration::from_mins(12), &pump_hold).await
}

fn build_stop_merchant(stop_index: usize) -> Merchant {
    let (name, city, state, _) = STOPS[stop_index];
    Merchant { station_id: None, name: name.to_owned(), city: Some(city.to_owned()), state: Some(state.to_owned()) }
}

fn generate_purchase(random: &mut StdRng, time: Timestamp) -> Purchase {
    let stop_index = random.random_range(0..STOPS.len());
    let posted_mills = STOPS[stop_index].3 + 10 * random.random_range(-8..=8);
    let card_mills = posted_mills - 10 * random.random_range(18..=48);
    let mut lines =
        vec![build_fuel_line(Product::Diesel, 100 * random.random_range(550..1_300), card_mills, posted_mills)];
    if random.random_ratio(1, 4) {
        lines.push(build_fuel_line(Product::Def, 100 * random.random_range(50..110), 3_899, 3_899));
    }
    Purchase { merchant: build_stop_merchant(stop_index), ..build_purchase(time, lines) }
}

async fn settle_purchase(state: &AppState, card: &TestCard, purchase: Purchase) -> anyhow::Result<()> {
    let time = purchase.occurred_at;
    let completion = Completion {
        processor_card_id: card.processor_card_id.clone(),
        authorization_id: None,
        purchase: Some(purchase),
    };
    let mut transaction = state.pool.begin().await?;
    fuel_cards::apply_completion(&mut transaction, time, &generate_processor_id("evt"), completion).await?;
    Ok(transaction.commit().await?)
}

async fn authorize_purchase(state: &AppState, time: Timestamp, request: &Authorization) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    fuel_cards::authorize_purchase(&mut transaction, time, &generate_processor_id("evt"), request).await?;
    Ok(transaction.commit().await?)
}

async fn repay_balance(state: &AppState, time: Timestamp, owner: Owner, reference: &str) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let balance_cents = fuel_cards::get_fuel_account(&mut transaction, time, owner.carrier_id).await?.balance_cents;
    if balance_cents > 0 {
        fuel_cards::record_repayment(&mut transaction, time, Actor::System, owner.carrier_id, balance_cents, reference)
            .await?;
    }
    Ok(transaction.commit().await?)
}
