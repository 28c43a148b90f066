//! Chooses the fuel stops and gallons that cost least, by dynamic programming over the fuel level.
//!
//! Fuel is counted in tenths of a gallon and bought in whole gallons. For each station in turn, the
//! table holds the least cost of passing it with each level in the tank, so the work is the number
//! of stations times the size of the tank.

use std::{iter, rc::Rc};

pub const TENTHS_PER_GALLON: usize = 10;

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

/// The cheapest way found to one fuel level.
#[derive(Clone)]
struct State {
    cost_mills: i64,
    /// `None` before the first purchase.
    last_step: Option<Rc<Step>>,
}

/// A purchase, linked to the one before it.
struct Step {
    purchase: Purchase,
    previous_step: Option<Rc<Step>>,
}

/// A purchase in progress at one pump.
#[derive(Clone, Copy)]
struct Filling<'a> {
    cost_mills: i64,
    arrival_tenths: usize,
    previous_step: Option<&'a Rc<Step>>,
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
        let mut states: Vec<Option<State>> = vec![None; self.tank_tenths + 1];
        let mut position_tenths = 0;
        let mut last_reachable_index = None;

        for (option_index, option) in self.options.iter().enumerate() {
            burn_fuel(&mut states, option.position_tenths - position_tenths);
            position_tenths = option.position_tenths;
            let arrivals = self.list_arrivals(&states, option, first_stop_reserve);
            if arrivals.iter().any(Option::is_some) {
                last_reachable_index = Some(option_index);
                record_purchases(&mut states, option_index, option, &arrivals);
            }
        }

        burn_fuel(&mut states, self.trip_tenths - position_tenths);
        let best = (states.iter().enumerate().skip(self.reserve_tenths))
            .filter_map(|(level, state)| Some((level, state.as_ref()?)))
            .min_by_key(|(_, state)| state.cost_mills);
        match best {
            Some((final_tenths, state)) => Solution::Purchases { purchases: trace_purchases(state), final_tenths },
            None => Solution::Gap { last_reachable_index },
        }
    }

    /// The cheapest way to reach the pump of `option` with each fuel level.
    fn list_arrivals(
        &self,
        states: &[Option<State>],
        option: &StopOption,
        first_stop_reserve: usize,
    ) -> Vec<Option<State>> {
        let mut arrivals = states.to_vec();
        burn_fuel(&mut arrivals, option.detour_tenths);
        arrivals[..self.reserve_tenths.min(states.len())].fill(None);
        if let Some(level) = self.calculate_first_arrival(option)
            && level >= first_stop_reserve
        {
            arrivals[level] = Some(State { cost_mills: 0, last_step: None });
        }
        arrivals
    }
}

/// Lowers every level by `tenths`, dropping those that run dry.
fn burn_fuel(states: &mut Vec<Option<State>>, tenths: usize) {
    let level_count = states.len();
    states.drain(..tenths.min(level_count));
    states.resize(level_count, None);
}

/// Improves `states` with every purchase of one gallon or more at `option`.
fn record_purchases(
    states: &mut [Option<State>],
    option_index: usize,
    option: &StopOption,
    arrivals: &[Option<State>],
) {
    let mut fillings: Vec<Option<Filling>> = vec![None; arrivals.len()];
    for level in TENTHS_PER_GALLON..arrivals.len() {
        // The last gallon is either the first one of this stop, or continues a purchase.
        let lower_level = level - TENTHS_PER_GALLON;
        let started = arrivals[lower_level].as_ref().map(|state| Filling {
            cost_mills: state.cost_mills + option.overhead_mills,
            arrival_tenths: lower_level,
            previous_step: state.last_step.as_ref(),
        });
        let mut filling = match (started, fillings[lower_level]) {
            (Some(started), Some(continued)) if continued.cost_mills < started.cost_mills => continued,
            (Some(filling), _) | (None, Some(filling)) => filling,
            (None, None) => continue,
        };
        filling.cost_mills += option.price_mills;
        fillings[level] = Some(filling);

        let Filling { cost_mills, arrival_tenths, previous_step } = filling;
        if let Some(route_level) = level.checked_sub(option.detour_tenths)
            && states[route_level].as_ref().is_none_or(|state| cost_mills < state.cost_mills)
        {
            let gallons = (level - arrival_tenths) / TENTHS_PER_GALLON;
            let purchase = Purchase { option_index, arrival_tenths, gallons };
            let step = Step { purchase, previous_step: previous_step.cloned() };
            states[route_level] = Some(State { cost_mills, last_step: Some(Rc::new(step)) });
        }
    }
}

fn trace_purchases(state: &State) -> Vec<Purchase> {
    let steps = iter::successors(state.last_step.as_ref(), |step| step.previous_step.as_ref());
    let mut purchases: Vec<Purchase> = steps.map(|step| step.purchase).collect();
    purchases.reverse();
    purchases
}
