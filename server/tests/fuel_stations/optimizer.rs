use milecairn::fuel_stations::optimizer::{FuelProblem, Solution, StopOption, TENTHS_PER_GALLON};
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;

/// A stop on the route, `position_gallons` from the origin, that costs $10 to make.
fn build_option(position_gallons: usize, price_mills: i64) -> StopOption {
    StopOption {
        position_tenths: position_gallons * TENTHS_PER_GALLON,
        detour_tenths: 0,
        price_mills,
        overhead_mills: 10_000,
    }
}

/// A 100-gallon tank that holds 30, with a reserve of 10.
fn build_problem(trip_gallons: usize, options: Vec<StopOption>) -> FuelProblem {
    FuelProblem {
        options,
        trip_tenths: trip_gallons * TENTHS_PER_GALLON,
        tank_tenths: 1_000,
        start_tenths: 300,
        reserve_tenths: 100,
    }
}

/// The option index and the gallons of each purchase.
fn list_purchases(problem: &FuelProblem) -> Vec<(usize, usize)> {
    let Solution::Purchases { purchases, .. } = problem.solve() else {
        panic!("expected a plan");
    };
    purchases.iter().map(|purchase| (purchase.option_index, purchase.gallons)).collect()
}

#[test]
fn buys_nothing_when_the_tank_covers_the_trip() {
    assert_eq!(list_purchases(&build_problem(20, vec![build_option(5, 3_000)])), []);
}

#[test]
fn buys_only_enough_to_reach_a_cheaper_station() {
    let problem = build_problem(120, vec![build_option(10, 4_000), build_option(50, 3_000)]);
    assert_eq!(list_purchases(&problem), [(0, 30), (1, 70)]);
}

#[test]
fn fills_the_tank_before_dearer_stations() {
    let problem = build_problem(150, vec![build_option(10, 3_000), build_option(90, 4_000)]);
    assert_eq!(list_purchases(&problem), [(0, 80), (1, 50)]);
}

#[test]
fn skips_a_stop_that_saves_less_than_it_costs() {
    let problem = build_problem(90, vec![build_option(10, 3_500), build_option(60, 3_450)]);
    assert_eq!(list_purchases(&problem), [(0, 70)]);
}

#[test]
fn prefers_a_dearer_station_to_a_costly_detour() {
    let distant_option = StopOption { detour_tenths: 10, ..build_option(12, 3_450) };
    let problem = build_problem(60, vec![build_option(10, 3_500), distant_option]);
    assert_eq!(list_purchases(&problem), [(0, 40)]);
}

#[test]
fn truck_below_its_reserve_stops_at_the_nearest_pump() {
    let options = vec![build_option(2, 4_000), build_option(4, 3_990)];
    let problem = FuelProblem { start_tenths: 80, ..build_problem(50, options) };
    assert_eq!(list_purchases(&problem), [(0, 52)]);
}

#[test]
fn reports_the_last_reachable_station_before_a_gap() {
    let problem = build_problem(200, vec![build_option(10, 3_500), build_option(101, 3_500)]);
    assert_eq!(problem.solve(), Solution::Gap { last_reachable_index: Some(0) });
}

/// Drives the trip buying `gallons[index]` at each option, and returns its cost if it is legal.
fn simulate_trip(problem: &FuelProblem, gallons: &[usize]) -> Option<i64> {
    let nearest_pump_tenths = problem.options.iter().map(|option| option.position_tenths + option.detour_tenths).min();
    let mut min_level = nearest_pump_tenths
        .and_then(|tenths| problem.start_tenths.checked_sub(tenths))
        .map_or(problem.reserve_tenths, |level| level.min(problem.reserve_tenths));
    let (mut level, mut position, mut cost_mills) = (problem.start_tenths, 0, 0);
    for (option, &count) in problem.options.iter().zip(gallons).filter(|(_, count)| **count > 0) {
        level = level.checked_sub(option.position_tenths - position + option.detour_tenths)?;
        if level < min_level || level + count * TENTHS_PER_GALLON > problem.tank_tenths {
            return None;
        }
        level = (level + count * TENTHS_PER_GALLON).checked_sub(option.detour_tenths)?;
        cost_mills += option.overhead_mills + option.price_mills * count as i64;
        (position, min_level) = (option.position_tenths, problem.reserve_tenths);
    }
    (level >= problem.trip_tenths - position + problem.reserve_tenths).then_some(cost_mills)
}

/// Tries every number of gallons at every option after those already in `gallons`.
fn find_least_cost_by_brute_force(problem: &FuelProblem, gallons: &[usize]) -> Option<i64> {
    if gallons.len() == problem.options.len() {
        return simulate_trip(problem, gallons);
    }
    (0..=problem.tank_tenths / TENTHS_PER_GALLON)
        .filter_map(|count| find_least_cost_by_brute_force(problem, &[gallons, &[count]].concat()))
        .min()
}

prop_compose! {
    fn generate_problem()(
        legs in prop::collection::vec((0..35_usize, 0..7_usize, 3_000..4_500_i64, 0..2_000_i64), 0..=5),
        last_leg_tenths in 0..40_usize,
        tank_tenths in 40..60_usize,
        start_percent in 20..=100_usize,
        reserve_tenths in 0..15_usize,
    ) -> FuelProblem {
        let mut position_tenths = 0;
        let mut options = Vec::new();
        for (leg_tenths, detour_tenths, price_mills, overhead_mills) in legs {
            position_tenths += leg_tenths;
            options.push(StopOption { position_tenths, detour_tenths, price_mills, overhead_mills });
        }
        FuelProblem {
            options,
            trip_tenths: position_tenths + last_leg_tenths,
            tank_tenths,
            start_tenths: tank_tenths * start_percent / 100,
            reserve_tenths,
        }
    }
}

proptest! {
    #![proptest_config(create_proptest_config(400))]

    #[test]
    fn plan_is_legal_and_as_cheap_as_brute_force(problem in generate_problem()) {
        let expected_cost_mills = find_least_cost_by_brute_force(&problem, &[]);
        let Solution::Purchases { purchases, .. } = problem.solve() else {
            prop_assert_eq!(expected_cost_mills, None);
            return Ok(());
        };
        let mut gallons = vec![0; problem.options.len()];
        for purchase in purchases {
            gallons[purchase.option_index] = purchase.gallons;
        }
        prop_assert!(expected_cost_mills.is_some());
        prop_assert_eq!(simulate_trip(&problem, &gallons), expected_cost_mills);
    }
}
