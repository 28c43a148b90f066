//! A* search with landmarks (Goldberg and Harrelson's ALT).
//!
//! By the triangle inequality, the cost between two points is at least the difference of their
//! costs from any landmark. With landmarks around the edge of the country that bound is tight, and
//! the search visits few nodes beside the route.

use std::{array, cmp::Reverse, collections::BinaryHeap, sync::LazyLock};

use super::{
    coordinate::Coordinate,
    highway_graph::{Cost, GRAPH, Snap},
    road_distances::RoadDistances,
};

const LANDMARKS: [Coordinate; 8] = [
    Coordinate { lat: 48.75, lng: -122.48 }, // Bellingham, WA
    Coordinate { lat: 37.77, lng: -122.42 }, // San Francisco, CA
    Coordinate { lat: 32.72, lng: -117.16 }, // San Diego, CA
    Coordinate { lat: 25.90, lng: -97.50 },  // Brownsville, TX
    Coordinate { lat: 25.77, lng: -80.19 },  // Miami, FL
    Coordinate { lat: 40.80, lng: -73.10 },  // Long Island, NY
    Coordinate { lat: 46.13, lng: -67.84 },  // Houlton, ME
    Coordinate { lat: 48.97, lng: -97.24 },  // Pembina, ND
];

type LandmarkCosts = [Cost; LANDMARKS.len()];

/// For each node, its cost from every landmark.
pub(super) static LANDMARK_COSTS: LazyLock<Vec<LandmarkCosts>> = LazyLock::new(|| {
    let distances =
        LANDMARKS.map(|landmark| RoadDistances::calculate_from(landmark).expect("every landmark is near a highway"));
    (0..GRAPH.links.len()).map(|node| array::from_fn(|landmark| distances[landmark].node_costs[node])).collect()
});

const NO_EDGE: u32 = u32::MAX;

pub(super) enum Path {
    /// Both points are on one edge, and following it is best.
    AlongEdge,
    /// From the origin's edge to `first_node`, then over whole edges to the destination's edge.
    ThroughNodes { first_node: usize, edge_indexes: Vec<usize> },
}

/// Finds the cheapest path. `adjust_cost(edge_index, cost)` must never lower a cost.
pub(super) fn find_path(origin: &Snap, destination: &Snap, adjust_cost: impl Fn(usize, Cost) -> Cost) -> Path {
    let (links, landmark_costs) = (&GRAPH.links, &*LANDMARK_COSTS);
    let exits = destination.list_accesses();
    let destination_costs: LandmarkCosts = array::from_fn(|landmark| {
        let [first, second] = exits.map(|exit| landmark_costs[exit.node][landmark] + exit.cost);
        first.min(second)
    });
    let estimate_remaining_cost = |node: usize| {
        (landmark_costs[node].iter().zip(destination_costs))
            .fold(0, |bound, (&from_node, to_destination)| bound.max(from_node.abs_diff(to_destination)))
    };

    let mut costs = vec![Cost::MAX; links.len()];
    let mut incoming_edges = vec![NO_EDGE; links.len()];
    let mut queue = BinaryHeap::new();
    for entry in origin.list_accesses() {
        costs[entry.node] = entry.cost;
        queue.push(Reverse((entry.cost + estimate_remaining_cost(entry.node), entry.node)));
    }

    let mut best_cost = (origin.calculate_same_edge_miles(destination))
        .map_or(Cost::MAX, |miles| origin.get_edge().calculate_cost(miles));
    let mut last_node = None;
    while let Some(Reverse((estimate, node))) = queue.pop()
        && estimate < best_cost
    {
        let cost = costs[node];
        if estimate > cost + estimate_remaining_cost(node) {
            continue;
        }
        for exit in exits {
            if exit.node == node && cost + exit.cost < best_cost {
                (best_cost, last_node) = (cost + exit.cost, Some(node));
            }
        }
        for link in &links[node] {
            let next_node = link.to_node as usize;
            let next_cost = cost + adjust_cost(link.edge_index as usize, link.cost);
            if next_cost < costs[next_node] {
                costs[next_node] = next_cost;
                incoming_edges[next_node] = link.edge_index;
                queue.push(Reverse((next_cost + estimate_remaining_cost(next_node), next_node)));
            }
        }
    }
    // The graph is connected, so no exit is recorded only when the shared edge was cheapest.
    last_node.map_or(Path::AlongEdge, |node| trace_path(node, &incoming_edges))
}

fn trace_path(last_node: usize, incoming_edges: &[u32]) -> Path {
    let mut node = last_node;
    let mut edge_indexes = Vec::new();
    while incoming_edges[node] != NO_EDGE {
        let edge_index = incoming_edges[node] as usize;
        edge_indexes.push(edge_index);
        node = GRAPH.edges[edge_index].get_opposite_node(node);
    }
    edge_indexes.reverse();
    Path::ThroughNodes { first_node: node, edge_indexes }
}
