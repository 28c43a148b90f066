//! Turns road pieces into a connected graph with numbered nodes.

use std::{collections::BTreeMap, fmt::Write};

use anyhow::{Context, Result};
use geo::{Coord, Euclidean, Length};
use petgraph::unionfind::UnionFind;
use rstar::{RTree, primitives::GeomWithData};

use crate::{projection::unproject, roads::Road};

const MERGE_RADIUS_METERS: f64 = 100.0;
const POLYLINE_PRECISION: u32 = 5;

struct Edge {
    from_node: usize,
    to_node: usize,
    road: Road,
}

/// Returns one tab-separated row per edge of the largest connected component.
pub fn build_edge_table(pieces: Vec<Road>) -> Result<String> {
    let mut nodes = RTree::new();
    let edges = connect_pieces(pieces, &mut nodes);
    let edges = keep_largest_component(edges, nodes.size())?;

    let mut node_numbers = BTreeMap::new();
    let mut get_node_number = |node: usize| {
        let next_number = node_numbers.len();
        *node_numbers.entry(node).or_insert(next_number)
    };
    let mut table = String::new();
    for Edge { from_node, to_node, road } in edges {
        let points = road.line.coords().map(|&point| unproject(point));
        writeln!(
            table,
            "{}\t{}\t{}\t{}\t{}",
            get_node_number(from_node),
            get_node_number(to_node),
            road.speed_mph,
            road.name,
            polyline::encode_coordinates(points, POLYLINE_PRECISION)?
        )?;
    }
    Ok(table)
}

type NodeIndex = RTree<GeomWithData<[f64; 2], usize>>;

/// Moves `point` onto the node within 100 m of it, which is created if there is none.
fn snap_to_node(nodes: &mut NodeIndex, point: &mut Coord) -> usize {
    let nearest = nodes.nearest_neighbor_with_distance_2((*point).into());
    if let Some((node, distance_squared)) = nearest
        && distance_squared <= MERGE_RADIUS_METERS.powi(2)
    {
        *point = (*node.geom()).into();
        return node.data;
    }
    let node = nodes.size();
    nodes.insert(GeomWithData::new((*point).into(), node));
    node
}

/// Drops loops, and of the pieces between the same two nodes keeps the cheapest.
fn connect_pieces(pieces: Vec<Road>, nodes: &mut NodeIndex) -> Vec<Edge> {
    let calculate_cost = |road: &Road| Euclidean.length(&road.line) / f64::from(road.speed_mph);
    let mut edges = BTreeMap::<(usize, usize), Edge>::new();
    for mut road in pieces {
        let last_index = road.line.0.len() - 1;
        let from_node = snap_to_node(nodes, &mut road.line.0[0]);
        let to_node = snap_to_node(nodes, &mut road.line.0[last_index]);
        road.line.0.dedup();
        let key = (from_node.min(to_node), from_node.max(to_node));
        let is_cheapest = edges.get(&key).is_none_or(|other| calculate_cost(&road) < calculate_cost(&other.road));
        if from_node != to_node && is_cheapest {
            edges.insert(key, Edge { from_node, to_node, road });
        }
    }
    edges.into_values().collect()
}

fn keep_largest_component(mut edges: Vec<Edge>, node_count: usize) -> Result<Vec<Edge>> {
    let mut components = UnionFind::new(node_count);
    for edge in &edges {
        components.union(edge.from_node, edge.to_node);
    }
    let labels = components.into_labeling();
    let mut sizes = vec![0; node_count];
    for &label in &labels {
        sizes[label] += 1;
    }
    let largest = (0..node_count).max_by_key(|&label| sizes[label]).context("no road was read")?;
    edges.retain(|edge| labels[edge.from_node] == largest);
    Ok(edges)
}
