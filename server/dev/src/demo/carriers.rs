//! The carriers behind the test logins.

use jiff::{SignedDuration, Timestamp};
use milecairn::auth::{Member, Owner};
use milecairn::carriers::CarrierStatus;
use milecairn::state::AppState;
use milecairn_testing::fixtures::carriers::{CarrierFixture, create_carrier, create_driver};

use crate::accounts::get_account_email;

/// The demo users who have a history.
pub struct DemoCarriers {
    pub owner: Owner,
    pub driver: Member,
    /// Already suspended when the history is loaded.
    pub suspended_owner: Owner,
}

pub async fn load_carriers(state: &AppState, now: Timestamp) -> anyhow::Result<DemoCarriers> {
    let subtract_days = |day_count: i64| now - SignedDuration::from_hours(24 * day_count);

    let established = CarrierFixture {
        mc_number: "9127740".to_owned(),
        dot_number: "9408815".to_owned(),
        ..create_fixture("owner", "Dana Bramlett", "Bramlett Ridge Hauling")?
    };
    let owner = create_carrier(state, subtract_days(200), &established).await?;
    let driver =
        create_driver(state, subtract_days(195), owner.carrier_id, &get_account_email("driver")?, "Marcus Teel")
            .await?;

    let empty = CarrierFixture {
        account_number: "730051128802".to_owned(),
        ein: "87-3305119".to_owned(),
        ..create_fixture("newOwner", "Noor Haddad", "Haddad Freight LLC")?
    };
    create_carrier(state, subtract_days(2), &empty).await?;

    let pending = CarrierFixture {
        account_number: "409927715561".to_owned(),
        ein: "86-0417742".to_owned(),
        time_zone: "America/Phoenix".to_owned(),
        status: CarrierStatus::Pending,
        ..create_fixture("pendingOwner", "Luis Arriaga", "Ocotillo Line Trucking LLC")?
    };
    create_carrier(state, subtract_days(1), &pending).await?;

    let suspended = CarrierFixture {
        account_number: "218840063190".to_owned(),
        ein: "45-2988310".to_owned(),
        time_zone: "America/New_York".to_owned(),
        status: CarrierStatus::Suspended,
        ..create_fixture("suspendedOwner", "Walt Kessandry", "Granite Yoke Transport Inc.")?
    };
    let suspended_owner = create_carrier(state, subtract_days(90), &suspended).await?;
    Ok(DemoCarriers { owner, driver, suspended_owner })
}

fn create_fixture(account_key: &str, owner_name: &str, legal_name: &str) -> anyhow::Result<CarrierFixture> {
    Ok(CarrierFixture {
        owner_email: get_account_email(account_key)?,
        owner_name: owner_name.to_owned(),
        legal_name: legal_name.to_owned(),
        ..Default::default()
    })
}
