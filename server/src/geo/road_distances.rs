//! Dijkstra's algorithm from one place to every node.

use std::{cmp::Reverse, collections::BinaryHeap};

use super::{
    coordinate::Coordinate,
    highway_graph::{Cost, GRAPH, Snap},
};

/// The road miles from one origin to everywhere. Building it takes a few milliseconds, and each
/// lookup a few microseconds, so it suits ranking many places by distance.
pub struct RoadDistances {
    origin: Snap,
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
        Some(Self { origin, node_costs, node_miles })
    }

    /// The length of the best route, or `None` when `destination` is too far from every highway.
    pub fn get_miles_to(&self, destination: Coordinate) -> Option<f64> {
        if destination == self.origin.place {
            return Some(0.0);
        }
        let destination = GRAPH.snap(destination)?;
        let through_nodes = destination
            .list_accesses()
            .map(|access| (self.node_costs[access.node] + access.cost, self.node_miles[access.node] + access.miles));
        let along_edge = (self.origin.calculate_same_edge_miles(&destination))
            .map(|miles| (destination.get_edge().calculate_cost(miles), miles));
        let (_, highway_miles) = along_edge.into_iter().chain(through_nodes).min_by_key(|(cost, _)| *cost)?;
        Some(self.origin.calculate_off_highway_miles() + highway_miles + destination.calculate_off_highway_miles())
    }
}
