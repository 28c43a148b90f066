//! Dijkstra's algorithm from one place to every node.

use std::{cmp::Reverse, collections::BinaryHeap};

use super::{
    coordinate::Coordinate,
    highway_graph::{Access, Cost, GRAPH, Snap},
};

/// A place with its ways onto the highways. Finding those takes far longer than a lookup in
/// [`RoadDistances`], so a place that is looked up often keeps them.
pub struct RoadDestination {
    snap: Snap,
    accesses: [Access; 2],
    off_highway_miles: f64,
}

impl RoadDestination {
    /// Returns `None` when `place` is more than 50 miles from every highway.
    pub fn find(place: Coordinate) -> Option<Self> {
        let snap = GRAPH.snap(place)?;
        Some(Self { snap, accesses: snap.list_accesses(), off_highway_miles: snap.calculate_off_highway_miles() })
    }
}

/// The road miles from one origin to everywhere. Building it takes a few milliseconds, and each
/// lookup a few additions, so it suits ranking many places by distance.
pub struct RoadDistances {
    origin: Snap,
    origin_off_highway_miles: f64,
    pub(super) node_costs: Vec<Cost>,
    node_miles: Vec<f64>,
}

impl RoadDistances {
    /// Returns `None` when `origin` is more than 50 miles from every highway.
    pub fn calculate_from(origin: Coordinate) -> Option<Self> {
        let origin = GRAPH.snap(origin)?;
        let (edges, links) = (&GRAPH.edges, &GRAPH.links);
        let mut node_costs = vec![Cost::MAX; links.len()];
        let mut node_miles = vec![0.0; links.len()];
        let mut queue = BinaryHeap::new();
        for access in origin.list_accesses() {
            node_costs[access.node] = access.cost;
            node_miles[access.node] = access.miles;
            queue.push(Reverse((access.cost, access.node)));
        }
        while let Some(Reverse((cost, node))) = queue.pop() {
            if cost > node_costs[node] {
                continue;
            }
            for link in &links[node] {
                let (next_node, next_cost) = (link.to_node as usize, cost + link.cost);
                if next_cost < node_costs[next_node] {
                    node_costs[next_node] = next_cost;
                    node_miles[next_node] = node_miles[node] + edges[link.edge_index as usize].miles;
                    queue.push(Reverse((next_cost, next_node)));
                }
            }
        }
        Some(Self { origin, origin_off_highway_miles: origin.calculate_off_highway_miles(), node_costs, node_miles })
    }

    /// The length of the best route.
    pub fn get_miles_to(&self, destination: &RoadDestination) -> f64 {
        if destination.snap.place == self.origin.place {
            return 0.0;
        }
        let through_nodes = destination
            .accesses
            .map(|access| (self.node_costs[access.node] + access.cost, self.node_miles[access.node] + access.miles));
        let along_edge = (self.origin.calculate_same_edge_miles(&destination.snap))
            .map(|miles| (destination.snap.get_edge().calculate_cost(miles), miles));
        let routes = along_edge.into_iter().chain(through_nodes);
        let (_, highway_miles) = routes.min_by_key(|(cost, _)| *cost).expect("an edge has two ends");
        self.origin_off_highway_miles + highway_miles + destination.off_highway_miles
    }
}
