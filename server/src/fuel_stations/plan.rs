//! States a trip as a problem for the optimizer, and prices its solution.

use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::index::{RouteStation, StationIndex, calculate_mean_mills};
use super::optimizer::{FuelProblem, Purchase, Solution, StopOption, TENTHS_PER_GALLON};
use super::station_response::{StationResponse, calculate_cost_cents};
use crate::geo::{Route, round_miles};
use crate::trucks::Truck;

/// What the time spent on a stop is worth. A stop that saves less is not planned.
const STOP_OVERHEAD_MILLS: i64 = 10_000;

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelPlan<'a> {
    /// Empty when the fuel on board is enough, or when there is a `gap`.
    stops: Vec<FuelPlanStop<'a>>,
    total_gallons: i64,
    /// At the card prices.
    total_cents: i64,
    /// The mean of the fresh posted prices on the route. Null when it has none.
    average_price_mills: Option<i64>,
    /// The same gallons at `averagePriceMills`.
    average_total_cents: i64,
    savings_cents: i64,
    /// Whole gallons left at the destination. Null when there is a `gap`.
    arrival_gallons: Option<usize>,
    /// The truck is so low that it reaches the first stop on its reserve.
    uses_reserve: bool,
    gap: Option<FuelGap>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FuelPlanStop<'a> {
    station: StationResponse<'a>,
    gallons: i64,
    cost_cents: i64,
    /// Against the route's average price; negative at a dearer stop.
    savings_cents: i64,
    fills_tank: bool,
}

/// A stretch without a fresh price that is longer than the truck can drive.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FuelGap {
    from_mile: f64,
    to_mile: f64,
    /// How far the truck gets from `fromMile` before it needs its reserve.
    range_miles: f64,
    /// No station can be reached with the fuel on board.
    is_at_origin: bool,
}

/// `start_gallons` must be from 0 to the size of the tank.
pub(super) fn create_fuel_plan<'a>(
    index: &'a StationIndex,
    route: &Route,
    truck: Truck,
    start_gallons: f64,
    now: Timestamp,
) -> FuelPlan<'a> {
    let mut stations = index.find_along_route(route);
    stations.retain(|found| found.station.has_fresh_price(now));
    let problem = build_problem(&stations, route, truck, start_gallons);
    let average_price_mills = calculate_mean_mills(stations.iter().map(|found| found.station.diesel_mills));

    let (purchases, final_tenths) = match problem.solve() {
        Solution::Purchases { purchases, final_tenths } => (purchases, final_tenths),
        Solution::Gap { last_reachable_index } => {
            let gap = describe_gap(&stations, last_reachable_index, route, truck, start_gallons);
            return FuelPlan { average_price_mills, gap: Some(gap), ..FuelPlan::default() };
        }
    };
    let stops: Vec<FuelPlanStop> = purchases
        .iter()
        .map(|purchase| {
            let found = &stations[purchase.option_index];
            price_stop(found, purchase, problem.tank_tenths, average_price_mills.unwrap_or(0))
        })
        .collect();
    let total_cents = stops.iter().map(|stop| stop.cost_cents).sum();
    let savings_cents = stops.iter().map(|stop| stop.savings_cents).sum();
    FuelPlan {
        total_gallons: stops.iter().map(|stop| stop.gallons).sum(),
        stops,
        total_cents,
        average_price_mills,
        average_total_cents: total_cents + savings_cents,
        savings_cents,
        arrival_gallons: Some(final_tenths / TENTHS_PER_GALLON),
        uses_reserve: (purchases.first()).is_some_and(|purchase| purchase.arrival_tenths < problem.reserve_tenths),
        gap: None,
    }
}

fn build_problem(stations: &[RouteStation], route: &Route, truck: Truck, start_gallons: f64) -> FuelProblem {
    let convert_gallons = |gallons: f64| (gallons * TENTHS_PER_GALLON as f64) as usize;
    let calculate_burn_tenths =
        |miles: f64| (miles / truck.miles_per_gallon * TENTHS_PER_GALLON as f64).round() as usize;
    let options = stations.iter().map(|found| {
        // The detour's fuel is counted in the tank; its other costs are counted here.
        let round_trip_tenth_miles = (found.off_route_miles * 20.0).round() as i64;
        let mills_per_tenth_mile = truck.other_cost_per_mile_cents;
        StopOption {
            position_tenths: calculate_burn_tenths(found.route_mile),
            detour_tenths: calculate_burn_tenths(found.off_route_miles),
            price_mills: found.station.card_diesel_mills.into(),
            overhead_mills: STOP_OVERHEAD_MILLS + round_trip_tenth_miles * mills_per_tenth_mile,
        }
    });
    FuelProblem {
        options: options.collect(),
        trip_tenths: calculate_burn_tenths(route.distance_miles()),
        tank_tenths: convert_gallons(truck.tank_gallons.into()),
        start_tenths: convert_gallons(start_gallons),
        reserve_tenths: convert_gallons(truck.reserve_gallons.into()),
    }
}

fn price_stop<'a>(
    found: &RouteStation<'a>,
    purchase: &Purchase,
    tank_tenths: usize,
    average_price_mills: i64,
) -> FuelPlanStop<'a> {
    let gallons = purchase.gallons as i64;
    let cost_cents = calculate_cost_cents(found.station.card_diesel_mills.into(), gallons);
    let departure_tenths = purchase.arrival_tenths + purchase.gallons * TENTHS_PER_GALLON;
    FuelPlanStop {
        station: found.into(),
        gallons,
        cost_cents,
        savings_cents: calculate_cost_cents(average_price_mills, gallons) - cost_cents,
        fills_tank: tank_tenths - departure_tenths < TENTHS_PER_GALLON,
    }
}

fn describe_gap(
    stations: &[RouteStation],
    last_reachable_index: Option<usize>,
    route: &Route,
    truck: Truck,
    start_gallons: f64,
) -> FuelGap {
    let (from_mile, gallons, next_index) = match last_reachable_index {
        Some(index) => (stations[index].route_mile, truck.tank_gallons.into(), index + 1),
        None => (0.0, start_gallons, 0),
    };
    let to_mile = stations.get(next_index).map_or(route.distance_miles(), |next| next.route_mile);
    let usable_gallons = (gallons - f64::from(truck.reserve_gallons)).max(0.0);
    FuelGap {
        from_mile: round_miles(from_mile),
        to_mile: round_miles(to_mile),
        range_miles: round_miles(usable_gallons * truck.miles_per_gallon),
        is_at_origin: last_reachable_index.is_none(),
    }
}
