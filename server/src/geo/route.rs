//! A path over the highways, as a line with its mileage.

use super::coordinate::{Coordinate, calculate_segment_miles};

pub(super) const POLYLINE_PRECISION: u32 = 5;
const MAX_HIGHWAY_NAME_COUNT: usize = 4;
/// A highway is named when it carries at least this share of the route.
const MIN_NAMED_SHARE: f64 = 0.05;

#[derive(Debug)]
pub struct Route {
    /// At least two.
    points: Vec<Coordinate>,
    /// The distance of each point from the origin.
    point_miles: Vec<f64>,
    miles_by_highway: Vec<(&'static str, f64)>,
    pub(super) edge_indexes: Vec<usize>,
}

impl Route {
    pub(super) fn new(origin: Coordinate) -> Self {
        Self { points: vec![origin], point_miles: vec![0.0], miles_by_highway: Vec::new(), edge_indexes: Vec::new() }
    }

    /// Continues the route through `points`. `highway_name` is empty for an unnumbered road.
    pub(super) fn extend(&mut self, highway_name: &'static str, points: impl IntoIterator<Item = Coordinate>) {
        let start_miles = self.distance_miles();
        for point in points {
            let previous = self.points[self.points.len() - 1];
            self.point_miles.push(self.distance_miles() + calculate_segment_miles(previous, point));
            self.points.push(point);
        }
        let added_miles = self.distance_miles() - start_miles;
        match self.miles_by_highway.iter_mut().rfind(|(name, _)| *name == highway_name) {
            Some((_, miles)) => *miles += added_miles,
            None => self.miles_by_highway.push((highway_name, added_miles)),
        }
    }

    pub fn points(&self) -> &[Coordinate] {
        &self.points
    }

    pub fn distance_miles(&self) -> f64 {
        self.point_miles[self.point_miles.len() - 1]
    }

    pub(super) fn get_mile_at(&self, segment_index: usize, fraction: f64) -> f64 {
        let (start, end) = (self.point_miles[segment_index], self.point_miles[segment_index + 1]);
        start + (end - start) * fraction
    }

    /// The point `mile` miles from the origin, or the nearer end if that is off the route.
    pub fn locate_mile(&self, mile: f64) -> Coordinate {
        let end = self.point_miles.partition_point(|&miles| miles <= mile);
        if end == 0 || end == self.points.len() {
            return self.points[end.saturating_sub(1)];
        }
        let (start_mile, end_mile) = (self.point_miles[end - 1], self.point_miles[end]);
        let fraction = (mile - start_mile) / (end_mile - start_mile);
        self.points[end - 1].interpolate(self.points[end], fraction)
    }

    /// The main highways, the one with the most miles first.
    pub fn list_highway_names(&self) -> Vec<&'static str> {
        let min_miles = self.distance_miles() * MIN_NAMED_SHARE;
        let mut highways = self.miles_by_highway.clone();
        highways.retain(|(name, miles)| !name.is_empty() && *miles > min_miles);
        highways.sort_by(|left, right| right.1.total_cmp(&left.1));
        highways.into_iter().take(MAX_HIGHWAY_NAME_COUNT).map(|(name, _)| name).collect()
    }
}

/// Google's encoded polyline format.
pub fn encode_polyline(points: &[Coordinate]) -> String {
    let coordinates = points.iter().map(|point| point.to_array().into());
    polyline::encode_coordinates(coordinates, POLYLINE_PRECISION)
        .expect("a Coordinate is within the range of latitudes and longitudes")
}
