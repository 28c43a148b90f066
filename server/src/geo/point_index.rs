//! Finds the points near a place or along a route.

use rstar::{RTree, primitives::GeomWithData};

use super::{
    coordinate::{Coordinate, LocalPlane, calculate_envelope},
    route::Route,
};

/// The route is searched this many segments at a time, with one tree query for each chunk.
const SEGMENTS_PER_CHUNK: usize = 16;

pub struct PointIndex {
    tree: RTree<GeomWithData<[f64; 2], usize>>,
}

pub struct NearbyPoint {
    /// The position of the point in the sequence that the index was built from.
    pub index: usize,
    pub distance_miles: f64,
}

pub struct CorridorPoint {
    /// The position of the point in the sequence that the index was built from.
    pub index: usize,
    /// Where the route passes closest, counted from its origin.
    pub route_mile: f64,
    pub off_route_miles: f64,
}

impl PointIndex {
    pub fn new(points: impl Iterator<Item = Coordinate>) -> Self {
        let entries = points.enumerate().map(|(index, point)| GeomWithData::new(point.to_array(), index));
        Self { tree: RTree::bulk_load(entries.collect()) }
    }

    fn find_candidates(&self, points: &[Coordinate], margin_miles: f64) -> impl Iterator<Item = (usize, Coordinate)> {
        self.tree.locate_in_envelope(calculate_envelope(points, margin_miles)).map(|entry| {
            let [lng, lat] = *entry.geom();
            (entry.data, Coordinate { lat, lng })
        })
    }

    /// Nearest first.
    pub fn find_within(&self, center: Coordinate, radius_miles: f64) -> Vec<NearbyPoint> {
        let mut matches: Vec<NearbyPoint> = self
            .find_candidates(&[center], radius_miles)
            .map(|(index, point)| NearbyPoint { index, distance_miles: center.calculate_distance_miles(point) })
            .filter(|point| point.distance_miles <= radius_miles)
            .collect();
        matches.sort_by(|left, right| left.distance_miles.total_cmp(&right.distance_miles));
        matches
    }

    /// Each point once, in the order in which `route` passes them.
    pub fn find_along(&self, route: &Route, radius_miles: f64) -> Vec<CorridorPoint> {
        let line = route.points();
        let mut matches = Vec::new();
        for start in (0..line.len() - 1).step_by(SEGMENTS_PER_CHUNK) {
            let chunk = &line[start..line.len().min(start + SEGMENTS_PER_CHUNK + 1)];
            for (index, point) in self.find_candidates(chunk, radius_miles) {
                let closest = LocalPlane::at(point).find_closest_point(point, chunk);
                if closest.distance_miles <= radius_miles {
                    matches.push(CorridorPoint {
                        index,
                        route_mile: route.get_mile_at(start + closest.segment_index, closest.fraction),
                        off_route_miles: closest.distance_miles,
                    });
                }
            }
        }
        // A point near several chunks keeps its closest approach.
        matches.sort_by(|left, right| {
            (left.index.cmp(&right.index)).then(left.off_route_miles.total_cmp(&right.off_route_miles))
        });
        matches.dedup_by_key(|point| point.index);
        matches.sort_by(|left, right| left.route_mile.total_cmp(&right.route_mile));
        matches
    }
}
