//! The bundled graph of the highways of the lower 48 states. Every edge is two-way.

use std::sync::LazyLock;

use rstar::{
    RTree,
    primitives::{GeomWithData, Rectangle},
};

use super::{
    coordinate::{
        ClosestPoint, Coordinate, LocalPlane, calculate_envelope, calculate_line_miles, calculate_segment_miles,
    },
    route::POLYLINE_PRECISION,
};

/// The search for the nearest edge widens through these radii. Beyond the last there is no route.
const SNAP_RADII_MILES: [f64; 3] = [2.0, 10.0, 50.0];

/// Travel time in milliseconds, at the speeds that rank the classes of road.
pub(super) type Cost = u32;

pub(super) static GRAPH: LazyLock<HighwayGraph> = LazyLock::new(HighwayGraph::load);

pub(super) struct HighwayGraph {
    pub edges: Vec<Edge>,
    pub node_coordinates: Vec<Coordinate>,
    /// The links that leave each node.
    pub links: Vec<Vec<Link>>,
    edge_tree: RTree<GeomWithData<Rectangle<[f64; 2]>, usize>>,
}

pub(super) struct Edge {
    /// The nodes at the first and at the last point.
    pub nodes: [usize; 2],
    /// Empty for an unnumbered road.
    pub name: &'static str,
    pub points: Vec<Coordinate>,
    pub miles: f64,
    speed_mph: f64,
}

#[derive(Clone, Copy)]
pub(super) struct Link {
    pub to_node: u32,
    pub edge_index: u32,
    pub cost: Cost,
}

/// A place, and the nearest point of the graph.
#[derive(Clone, Copy)]
pub(super) struct Snap {
    pub place: Coordinate,
    pub point: Coordinate,
    pub edge_index: usize,
    pub segment_index: usize,
    /// From the first point of the edge to `point`.
    pub edge_mile: f64,
}

/// The way between a snapped point and one end of its edge.
#[derive(Clone, Copy)]
pub(super) struct Access {
    pub node: usize,
    pub miles: f64,
    pub cost: Cost,
}

impl Edge {
    fn parse(line: &'static str) -> Option<Self> {
        let mut columns = line.split('\t');
        let nodes = [columns.next()?.parse().ok()?, columns.next()?.parse().ok()?];
        let speed_mph = columns.next()?.parse().ok()?;
        let name = columns.next()?;
        let decoded = polyline::decode_polyline(columns.next()?, POLYLINE_PRECISION).ok()?;
        let points: Vec<Coordinate> = decoded.coords().map(|point| Coordinate { lat: point.y, lng: point.x }).collect();
        Some(Self { nodes, name, miles: calculate_line_miles(&points), points, speed_mph })
    }

    pub fn calculate_cost(&self, miles: f64) -> Cost {
        (miles / self.speed_mph * 3_600_000.0).round() as Cost
    }

    pub fn get_opposite_node(&self, node: usize) -> usize {
        if self.nodes[0] == node { self.nodes[1] } else { self.nodes[0] }
    }
}

impl HighwayGraph {
    fn load() -> Self {
        let edges: Vec<Edge> = include_str!("../../data/highways.tsv")
            .lines()
            .map(|line| Edge::parse(line).expect("every row of highways.tsv is well-formed"))
            .collect();
        let node_count = edges.iter().flat_map(|edge| edge.nodes).max().map_or(0, |node| node + 1);

        let mut node_coordinates = vec![Coordinate { lat: 0.0, lng: 0.0 }; node_count];
        let mut links = vec![Vec::new(); node_count];
        let mut envelopes = Vec::with_capacity(edges.len());
        for (edge_index, edge) in edges.iter().enumerate() {
            let end_points = [edge.points[0], edge.points[edge.points.len() - 1]];
            for (node, point) in edge.nodes.into_iter().zip(end_points) {
                node_coordinates[node] = point;
                links[node].push(Link {
                    to_node: edge.get_opposite_node(node) as u32,
                    edge_index: edge_index as u32,
                    cost: edge.calculate_cost(edge.miles),
                });
            }
            let envelope = Rectangle::from_aabb(calculate_envelope(&edge.points, 0.0));
            envelopes.push(GeomWithData::new(envelope, edge_index));
        }
        Self { edges, node_coordinates, links, edge_tree: RTree::bulk_load(envelopes) }
    }

    /// Returns `None` when `place` is more than 50 miles from every highway.
    pub fn snap(&self, place: Coordinate) -> Option<Snap> {
        let (edge_index, closest) =
            SNAP_RADII_MILES.iter().find_map(|&radius_miles| self.find_nearest_edge(place, radius_miles))?;
        let points = &self.edges[edge_index].points;
        let segment_start = points[closest.segment_index];
        let point = segment_start.interpolate(points[closest.segment_index + 1], closest.fraction);
        let edge_mile =
            calculate_line_miles(&points[..=closest.segment_index]) + calculate_segment_miles(segment_start, point);
        Some(Snap { place, point, edge_index, segment_index: closest.segment_index, edge_mile })
    }

    fn find_nearest_edge(&self, place: Coordinate, radius_miles: f64) -> Option<(usize, ClosestPoint)> {
        let plane = LocalPlane::at(place);
        self.edge_tree
            .locate_in_envelope_intersecting(calculate_envelope(&[place], radius_miles))
            .map(|entry| (entry.data, plane.find_closest_point(place, &self.edges[entry.data].points)))
            .filter(|(_, closest)| closest.distance_miles <= radius_miles)
            .min_by(|left, right| left.1.distance_miles.total_cmp(&right.1.distance_miles))
    }
}

impl Snap {
    pub fn get_edge(&self) -> &'static Edge {
        &GRAPH.edges[self.edge_index]
    }

    pub fn list_accesses(&self) -> [Access; 2] {
        let edge = self.get_edge();
        [(edge.nodes[0], self.edge_mile), (edge.nodes[1], (edge.miles - self.edge_mile).max(0.0))]
            .map(|(node, miles)| Access { node, miles, cost: edge.calculate_cost(miles) })
    }

    pub fn calculate_off_highway_miles(&self) -> f64 {
        calculate_segment_miles(self.place, self.point)
    }

    /// The miles along the edge to `other`, when both are on the same edge.
    pub fn calculate_same_edge_miles(&self, other: &Self) -> Option<f64> {
        (self.edge_index == other.edge_index).then(|| (self.edge_mile - other.edge_mile).abs())
    }
}

/// The name and the line of every numbered stretch of highway.
pub fn list_highway_lines() -> impl Iterator<Item = (&'static str, &'static [Coordinate])> {
    GRAPH.edges.iter().filter(|edge| !edge.name.is_empty()).map(|edge| (edge.name, edge.points.as_slice()))
}
