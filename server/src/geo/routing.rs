//! Routes between places, and distinct alternatives to the best one.

use std::sync::LazyLock;

use super::{
    city_table::list_cities,
    coordinate::Coordinate,
    highway_graph::{Cost, Edge, GRAPH, Snap},
    path_search::{LANDMARK_COSTS, Path, find_path},
    point_index::PointIndex,
    route::Route,
};

pub(super) const MAX_ROUTE_COUNT: usize = 3;
const MAX_ALTERNATIVE_SEARCH_COUNT: usize = 4;
/// Each search multiplies the cost of the edges near the previous result by this.
const PENALTY_FACTOR: f32 = 1.25;
const NEAR_ROUTE_MILES: f64 = 5.0;
/// An alternative runs away from the routes already offered for at least this share of its length.
const MIN_DISTINCT_SHARE: f64 = 0.3;
const MAX_LENGTH_RATIO: f64 = 1.25;

static NODE_INDEX: LazyLock<PointIndex> = LazyLock::new(|| PointIndex::new(GRAPH.node_coordinates.iter().copied()));

/// Loads the bundled data now. Otherwise each part loads on first use.
pub fn preload_data() {
    list_cities();
    LazyLock::force(&LANDMARK_COSTS);
    LazyLock::force(&NODE_INDEX);
}

/// Returns `None` when a place is more than 50 miles from every highway.
pub fn find_route(origin: Coordinate, destination: Coordinate) -> Option<Route> {
    find_routes(&[origin, destination], 1).pop()
}

/// The length of the best route, or `None` when there is none.
pub fn calculate_road_miles(origin: Coordinate, destination: Coordinate) -> Option<f64> {
    find_route(origin, destination).map(|route| route.distance_miles())
}

/// Returns up to `max_count` routes through two or more `waypoints`, best first. A smaller
/// `max_count` gives a prefix of the same list.
pub fn find_routes(waypoints: &[Coordinate], max_count: usize) -> Vec<Route> {
    let snaps: Option<Vec<Snap>> = waypoints.iter().map(|&place| GRAPH.snap(place)).collect();
    let Some(snaps) = snaps.filter(|snaps| snaps.len() >= 2) else {
        return Vec::new();
    };
    let mut routes = vec![build_route(&snaps, |_, cost| cost)];
    if max_count > 1 {
        add_alternatives(&mut routes, &snaps, max_count);
    }
    routes
}

fn add_alternatives(routes: &mut Vec<Route>, snaps: &[Snap], max_count: usize) {
    let max_miles = routes[0].distance_miles() * MAX_LENGTH_RATIO;
    let mut penalties = vec![1.0; GRAPH.edges.len()];
    let mut near_edges = find_edges_near(&routes[0]);
    let mut is_near_offered_route = vec![false; GRAPH.edges.len()];
    near_edges.iter().for_each(|&edge_index| is_near_offered_route[edge_index] = true);

    for _ in 0..MAX_ALTERNATIVE_SEARCH_COUNT {
        near_edges.iter().for_each(|&edge_index| penalties[edge_index] *= PENALTY_FACTOR);
        let candidate = build_route(snaps, |edge_index, cost| (cost as f32 * penalties[edge_index]) as Cost);
        near_edges = find_edges_near(&candidate);

        let distinct_miles: f64 = (candidate.edge_indexes.iter())
            .filter(|&&edge_index| !is_near_offered_route[edge_index])
            .map(|&edge_index| GRAPH.edges[edge_index].miles)
            .sum();
        let miles = candidate.distance_miles();
        if miles <= max_miles && distinct_miles > miles * MIN_DISTINCT_SHARE {
            near_edges.iter().for_each(|&edge_index| is_near_offered_route[edge_index] = true);
            routes.push(candidate);
            if routes.len() == max_count {
                return;
            }
        }
    }
}

/// The edges with both ends near `route`: its own, and the frontage roads beside them.
fn find_edges_near(route: &Route) -> Vec<usize> {
    let nodes = NODE_INDEX.find_along(route, NEAR_ROUTE_MILES);
    let mut is_near = vec![false; GRAPH.links.len()];
    let mut edge_indexes = Vec::new();
    for node in nodes {
        is_near[node.index] = true;
        let links = GRAPH.links[node.index].iter().filter(|link| is_near[link.to_node as usize]);
        edge_indexes.extend(links.map(|link| link.edge_index as usize));
    }
    edge_indexes
}

fn build_route(snaps: &[Snap], adjust_cost: impl Fn(usize, Cost) -> Cost) -> Route {
    let mut route = Route::new(snaps[0].place);
    for leg in snaps.windows(2) {
        let (origin, destination) = (&leg[0], &leg[1]);
        if origin.place != destination.place {
            route.extend("", [origin.point]);
            append_path(&mut route, origin, destination, find_path(origin, destination, &adjust_cost));
            route.extend(destination.get_edge().name, [destination.point]);
        }
        route.extend("", [destination.place]);
    }
    route
}

/// Appends the vertices of the graph that lie between the two snapped points.
fn append_path(route: &mut Route, origin: &Snap, destination: &Snap, path: Path) {
    // The vertices of an edge before a snapped point are `..split`, and those after it `split..`.
    let (origin_split, destination_split) = (origin.segment_index + 1, destination.segment_index + 1);
    let (first_edge, last_edge) = (origin.get_edge(), destination.get_edge());

    let Path::ThroughNodes { first_node, edge_indexes } = path else {
        let range = origin_split.min(destination_split)..origin_split.max(destination_split);
        let is_forward = origin_split <= destination_split;
        append_points(route, first_edge, &first_edge.points[range], is_forward);
        return;
    };

    if first_node == first_edge.nodes[1] {
        append_points(route, first_edge, &first_edge.points[origin_split..], true);
    } else {
        append_points(route, first_edge, &first_edge.points[..origin_split], false);
    }
    // From here each edge starts at the route's last point, which is not repeated.
    let mut node = first_node;
    for &edge_index in &edge_indexes {
        let edge = &GRAPH.edges[edge_index];
        if node == edge.nodes[0] {
            append_points(route, edge, &edge.points[1..], true);
        } else {
            append_points(route, edge, &edge.points[..edge.points.len() - 1], false);
        }
        node = edge.get_opposite_node(node);
    }
    if node == last_edge.nodes[0] {
        append_points(route, last_edge, &last_edge.points[1..destination_split], true);
    } else {
        let last_index = last_edge.points.len() - 1;
        append_points(route, last_edge, &last_edge.points[destination_split..last_index], false);
    }
    route.edge_indexes.extend(edge_indexes);
}

fn append_points(route: &mut Route, edge: &Edge, points: &[Coordinate], is_forward: bool) {
    if is_forward {
        route.extend(edge.name, points.iter().copied());
    } else {
        route.extend(edge.name, points.iter().rev().copied());
    }
}
