//! What is left of a load's rate after fuel, the factoring fee and the truck's other costs.

use serde::Serialize;
use utoipa::ToSchema;

use crate::money::{apply_rate, multiply_and_round};
use crate::trucks::Truck;

/// Used only while no station has a fresh price.
const ASSUMED_DIESEL_MILLS: i64 = 3_750;

#[derive(Clone, Copy, Debug)]
pub struct CostModel {
    pub truck: Truck,
    /// Today's mean card price, when there is one.
    pub diesel_mills: Option<i64>,
    /// `None` for a driver, who must not learn the carrier's terms.
    pub fee_rate_bps: Option<i32>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfitEstimate {
    /// From the truck to the pickup. Null, and counted as 0, without the truck's location.
    #[schema(required)]
    pub empty_miles: Option<i32>,
    pub total_miles: i32,
    pub miles_per_gallon: f64,
    pub diesel_mills: i64,
    pub is_diesel_price_assumed: bool,
    pub fuel_cents: i64,
    /// Null for a driver, whose `profitCents` is before the fee.
    #[schema(required)]
    pub fee_rate_bps: Option<i32>,
    #[schema(required)]
    pub fee_cents: Option<i64>,
    pub other_cost_per_mile_cents: i64,
    pub other_cost_cents: i64,
    pub profit_cents: i64,
}

impl CostModel {
    pub fn estimate_profit(&self, rate_cents: i64, loaded_miles: i32, empty_miles: Option<i32>) -> ProfitEstimate {
        let total_miles = loaded_miles + empty_miles.unwrap_or(0);
        let diesel_mills = self.diesel_mills.unwrap_or(ASSUMED_DIESEL_MILLS);
        // miles / mpg * mills / 10, with mpg in hundredths so that no float holds money.
        let hundredths_per_gallon = (self.truck.miles_per_gallon * 100.0).round() as i64;
        let fuel_cents = multiply_and_round(total_miles.into(), diesel_mills * 10, hundredths_per_gallon);
        let fee_cents = self.fee_rate_bps.map(|rate_bps| apply_rate(rate_cents, rate_bps));
        let other_cost_cents = i64::from(total_miles) * self.truck.other_cost_per_mile_cents;
        ProfitEstimate {
            empty_miles,
            total_miles,
            miles_per_gallon: self.truck.miles_per_gallon,
            diesel_mills,
            is_diesel_price_assumed: self.diesel_mills.is_none(),
            fuel_cents,
            fee_rate_bps: self.fee_rate_bps,
            fee_cents,
            other_cost_per_mile_cents: self.truck.other_cost_per_mile_cents,
            other_cost_cents,
            profit_cents: rate_cents - fuel_cents - fee_cents.unwrap_or(0) - other_cost_cents,
        }
    }
}

/// `miles` must be positive.
pub fn calculate_rate_per_mile_cents(rate_cents: i64, miles: i32) -> i64 {
    multiply_and_round(rate_cents, 1, miles.into())
}
