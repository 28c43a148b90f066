//! Makes the source's lines routable: they cross without a shared vertex, and stop short of the
//! roads that they meet.

use std::collections::BTreeMap;

use geo::{Coord, Line, LineIntersection, LineString, line_intersection::line_intersection};
use rstar::{
    RTree, RTreeObject,
    primitives::{self, GeomWithData},
};

use crate::roads::Road;

const JOIN_ALL_RADIUS_METERS: f64 = 500.0;
const JOIN_NEAREST_RADIUS_METERS: f64 = 2_000.0;
const CONNECTOR_SPEED_MPH: u32 = 30;

#[derive(Clone, Copy)]
struct SegmentId {
    road_index: usize,
    segment_index: usize,
}

type IndexedSegment = GeomWithData<primitives::Line<[f64; 2]>, SegmentId>;

/// A point at which a road is split.
#[derive(Clone, Copy)]
struct Cut {
    segment: SegmentId,
    point: Coord,
}

/// Returns the pieces of `roads` between junctions, and the connectors that close the gaps.
pub fn split_at_junctions(roads: &[Road]) -> Vec<Road> {
    let segments = index_segments(roads);
    let mut cuts = find_crossings(&segments);
    let mut pieces = Vec::new();
    for (road_index, road) in roads.iter().enumerate() {
        for endpoint in [road.line.0[0], road.line.0[road.line.0.len() - 1]] {
            for cut in find_joins(&segments, road_index, endpoint) {
                cuts.push(cut);
                pieces.push(Road {
                    name: String::new(),
                    speed_mph: CONNECTOR_SPEED_MPH,
                    line: LineString(vec![endpoint, cut.point]),
                });
            }
        }
    }

    let mut cuts_by_road = vec![Vec::new(); roads.len()];
    for cut in cuts {
        cuts_by_road[cut.segment.road_index].push(cut);
    }
    for (road, road_cuts) in roads.iter().zip(cuts_by_road) {
        pieces.extend(split_road(road, road_cuts));
    }
    pieces
}

fn calculate_distance_meters(from: Coord, to: Coord) -> f64 {
    (to.x - from.x).hypot(to.y - from.y)
}

fn index_segments(roads: &[Road]) -> RTree<IndexedSegment> {
    let mut segments = Vec::new();
    for (road_index, road) in roads.iter().enumerate() {
        for (segment_index, line) in road.line.lines().enumerate() {
            segments.push(IndexedSegment::new(
                primitives::Line::new(line.start.into(), line.end.into()),
                SegmentId { road_index, segment_index },
            ));
        }
    }
    RTree::bulk_load(segments)
}

fn find_crossings(segments: &RTree<IndexedSegment>) -> Vec<Cut> {
    let get_line = |segment: &IndexedSegment| Line::new(segment.geom().from, segment.geom().to);
    let mut cuts = Vec::new();
    for segment in segments {
        for other in segments.locate_in_envelope_intersecting(segment.envelope()) {
            if other.data.road_index <= segment.data.road_index {
                continue;
            }
            let points = match line_intersection(get_line(segment), get_line(other)) {
                Some(LineIntersection::SinglePoint { intersection, .. }) => vec![intersection],
                Some(LineIntersection::Collinear { intersection }) => {
                    vec![intersection.start, intersection.end]
                }
                None => continue,
            };
            for point in points {
                cuts.push(Cut { segment: segment.data, point });
                cuts.push(Cut { segment: other.data, point });
            }
        }
    }
    cuts
}

/// Returns the nearest point of every other road within 500 m of `endpoint`, or else that of the
/// nearest one within 2 km.
fn find_joins(segments: &RTree<IndexedSegment>, road_index: usize, endpoint: Coord) -> Vec<Cut> {
    let mut joins = BTreeMap::new();
    for segment in segments.nearest_neighbor_iter(endpoint.into()) {
        let point = segment.geom().nearest_point(&endpoint.into()).into();
        let radius_meters = if joins.is_empty() { JOIN_NEAREST_RADIUS_METERS } else { JOIN_ALL_RADIUS_METERS };
        if calculate_distance_meters(endpoint, point) > radius_meters {
            break;
        }
        if segment.data.road_index != road_index {
            joins.entry(segment.data.road_index).or_insert(Cut { segment: segment.data, point });
        }
    }
    joins.into_values().collect()
}

fn split_road(road: &Road, mut cuts: Vec<Cut>) -> Vec<Road> {
    let points = &road.line.0;
    let get_position = |cut: &Cut| {
        let index = cut.segment.segment_index;
        (index, calculate_distance_meters(points[index], cut.point))
    };
    cuts.sort_by(|left, right| {
        let (left, right) = (get_position(left), get_position(right));
        left.0.cmp(&right.0).then(left.1.total_cmp(&right.1))
    });

    let mut lines = Vec::new();
    let mut current_line = vec![points[0]];
    let mut remaining_cuts = cuts.iter().peekable();
    for (index, &segment_end) in points[1..].iter().enumerate() {
        while let Some(cut) = remaining_cuts.next_if(|cut| cut.segment.segment_index == index) {
            current_line.push(cut.point);
            lines.push(std::mem::replace(&mut current_line, vec![cut.point]));
        }
        current_line.push(segment_end);
    }
    lines.push(current_line);

    lines
        .into_iter()
        .map(|line| Road { name: road.name.clone(), speed_mph: road.speed_mph, line: LineString(line) })
        .collect()
}
