//! Chooses the fuel stops and gallons that cost least, by dynamic programming over the fuel level.
//!
//! Fuel is counted in tenths of a gallon and bought in whole gallons. For each station in turn, the
//! table holds the least cost of passing it with each level in the tank, so the work is the number
//! of stations times the size of the tank.

pub const TENTHS_PER_GALLON: usize = 10;

/// The cost of a level that no plan reaches. It leaves room for additions.
const UNREACHABLE_MILLS: i64 = i64::MAX / 2;

/// A station at which the truck may stop.
#[derive(Clone, Debug)]
pub struct StopOption {
    /// The fuel burned on the route from the origin to the station's exit.
    pub position_tenths: usize,
    /// The fuel burned between the exit and the pump, one way.
    pub detour_tenths: usize,
    pub price_mills: i64,
    /// The cost of stopping, whatever is bought.
    pub overhead_mills: i64,
}

#[derive(Clone, Debug)]
pub struct FuelProblem {
    /// In order of position.
    pub options: Vec<StopOption>,
    /// The fuel burned on the whole route.
    pub trip_tenths: usize,
    pub tank_tenths: usize,
    /// At most `tank_tenths`.
    pub start_tenths: usize,
    /// The least fuel with which the truck may reach a pump or the destination.
    pub reserve_tenths: usize,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Purchase {
    pub option_index: usize,
    pub arrival_tenths: usize,
    pub gallons: usize,
}

#[derive(Debug, PartialEq)]
pub enum Solution {
    Purchases {
        purchases: Vec<Purchase>,
        final_tenths: usize,
    },
    /// The truck cannot get beyond the option at `last_reachable_index` (or the origin) to the next
    /// pump or the destination.
    Gap {
        last_reachable_index: Option<usize>,
    },
}

/// A purchase that is the cheapest way so far to pass its option's exit with `route_tenths` in the tank.
struct Improvement {
    route_tenths: u32,
    gallons: u32,
}

/// A purchase in progress at one pump, with the cost of the trip so far.
#[derive(Clone, Copy)]
struct Filling {
    cost_mills: i64,
    gallons: u32,
}

impl FuelProblem {
    /// The least fuel with which the truck may reach its first pump. It is below the reserve only
    /// when the truck starts too low to keep it, and then allows just the nearest pump.
    fn calculate_first_stop_reserve(&self) -> usize {
        let best_arrival_tenths = self.options.iter().filter_map(|option| self.calculate_first_arrival(option)).max();
        best_arrival_tenths.map_or(self.reserve_tenths, |tenths| tenths.min(self.reserve_tenths))
    }

    fn calculate_first_arrival(&self, option: &StopOption) -> Option<usize> {
        self.start_tenths.checked_sub(option.position_tenths + option.detour_tenths)
    }

    pub fn solve(&self) -> Solution {
        if self.start_tenths >= self.trip_tenths + self.reserve_tenths {
            let final_tenths = self.start_tenths - self.trip_tenths;
            return Solution::Purchases { purchases: Vec::new(), final_tenths };
        }
        let first_stop_reserve = self.calculate_first_stop_reserve();
        // Indexed by the fuel level on the route, for trips with at least one purchase.
        let mut costs_mills = vec![UNREACHABLE_MILLS; self.tank_tenths + 1];
        let mut improvements_by_option = Vec::with_capacity(self.options.len());
        let mut position_tenths = 0;
        let mut last_reachable_index = None;

        for (option_index, option) in self.options.iter().enumerate() {
            burn_fuel(&mut costs_mills, option.position_tenths - position_tenths);
            position_tenths = option.position_tenths;
            let arrival_costs_mills = self.list_arrival_costs(&costs_mills, option, first_stop_reserve);
            if arrival_costs_mills.iter().any(|&mills| mills < UNREACHABLE_MILLS) {
                last_reachable_index = Some(option_index);
            }
            improvements_by_option.push(apply_purchases(&mut costs_mills, option, &arrival_costs_mills));
        }

        burn_fuel(&mut costs_mills, self.trip_tenths - position_tenths);
        let best_level = (self.reserve_tenths..costs_mills.len())
            .filter(|&level| costs_mills[level] < UNREACHABLE_MILLS)
            .min_by_key(|&level| costs_mills[level]);
        match best_level {
            Some(final_tenths) => Solution::Purchases {
                purchases: self.trace_purchases(&improvements_by_option, final_tenths, first_stop_reserve),
                final_tenths,
            },
            None => Solution::Gap { last_reachable_index },
        }
    }

    /// The least cost of reaching the pump of `option` with each fuel level, up to the highest that is
    /// worth buying: one gallon above what finishes the trip.
    fn list_arrival_costs(&self, costs_mills: &[i64], option: &StopOption, first_stop_reserve: usize) -> Vec<i64> {
        let mut arrival_costs_mills = costs_mills.to_vec();
        burn_fuel(&mut arrival_costs_mills, option.detour_tenths);
        arrival_costs_mills[..self.reserve_tenths.min(costs_mills.len())].fill(UNREACHABLE_MILLS);
        if let Some(level) = self.calculate_first_arrival(option)
            && level >= first_stop_reserve
        {
            arrival_costs_mills[level] = 0;
        }
        let finishing_tenths = option.detour_tenths + self.trip_tenths - option.position_tenths + self.reserve_tenths;
        arrival_costs_mills.truncate(finishing_tenths + TENTHS_PER_GALLON);
        arrival_costs_mills
    }

    /// Walks back from the destination to the first stop.
    fn trace_purchases(
        &self,
        improvements_by_option: &[Vec<Improvement>],
        final_tenths: usize,
        first_stop_reserve: usize,
    ) -> Vec<Purchase> {
        let mut purchases = Vec::new();
        let (mut level, mut position_tenths) = (final_tenths, self.trip_tenths);
        for (option_index, option) in self.options.iter().enumerate().rev() {
            level += position_tenths - option.position_tenths;
            position_tenths = option.position_tenths;
            let improvements = &improvements_by_option[option_index];
            let Some(improvement) = improvements.iter().find(|found| found.route_tenths as usize == level) else {
                continue;
            };
            let gallons = improvement.gallons as usize;
            let arrival_tenths = level + option.detour_tenths - gallons * TENTHS_PER_GALLON;
            purchases.push(Purchase { option_index, arrival_tenths, gallons });
            if self.calculate_first_arrival(option) == Some(arrival_tenths) && arrival_tenths >= first_stop_reserve {
                break;
            }
            level = arrival_tenths + option.detour_tenths;
        }
        purchases.reverse();
        purchases
    }
}

/// Lowers every level by `tenths`, dropping those that run dry.
fn burn_fuel(costs_mills: &mut Vec<i64>, tenths: usize) {
    let level_count = costs_mills.len();
    costs_mills.drain(..tenths.min(level_count));
    costs_mills.resize(level_count, UNREACHABLE_MILLS);
}

/// Lowers `costs_mills` with every purchase of one gallon or more at `option`.
fn apply_purchases(costs_mills: &mut [i64], option: &StopOption, arrival_costs_mills: &[i64]) -> Vec<Improvement> {
    let mut improvements = Vec::new();
    let mut fillings = vec![Filling { cost_mills: UNREACHABLE_MILLS, gallons: 0 }; arrival_costs_mills.len()];
    for level in TENTHS_PER_GALLON..arrival_costs_mills.len() {
        // The last gallon is either the first one of this stop, or continues a purchase.
        let lower_level = level - TENTHS_PER_GALLON;
        let started = Filling { cost_mills: arrival_costs_mills[lower_level] + option.overhead_mills, gallons: 0 };
        let continued = fillings[lower_level];
        let previous = if continued.cost_mills < started.cost_mills { continued } else { started };
        let filling = Filling { cost_mills: previous.cost_mills + option.price_mills, gallons: previous.gallons + 1 };
        fillings[level] = filling;

        if let Some(route_level) = level.checked_sub(option.detour_tenths)
            && filling.cost_mills < costs_mills[route_level]
        {
            costs_mills[route_level] = filling.cost_mills;
            improvements.push(Improvement { route_tenths: route_level as u32, gallons: filling.gallons });
        }
    }
    improvements
}
