//! Points on the earth, and distances between them.

use rstar::AABB;

const EARTH_RADIUS_MILES: f64 = 3_958.761;

/// A WGS 84 position in degrees.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Coordinate {
    pub lat: f64,
    pub lng: f64,
}

impl Coordinate {
    /// Returns `None` when a value is out of range or not a number.
    pub fn new(lat: f64, lng: f64) -> Option<Self> {
        let is_valid = (-90.0..=90.0).contains(&lat) && (-180.0..=180.0).contains(&lng);
        is_valid.then_some(Self { lat, lng })
    }

    /// The great-circle distance.
    pub fn calculate_distance_miles(self, other: Self) -> f64 {
        let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
        let lng_weight = self.lat.to_radians().cos() * other.lat.to_radians().cos();
        let central = haversine(other.lat - self.lat) + lng_weight * haversine(other.lng - self.lng);
        2.0 * EARTH_RADIUS_MILES * central.sqrt().min(1.0).asin()
    }

    pub fn interpolate(self, other: Self, fraction: f64) -> Self {
        Self { lat: self.lat + (other.lat - self.lat) * fraction, lng: self.lng + (other.lng - self.lng) * fraction }
    }

    pub(super) fn to_array(self) -> [f64; 2] {
        [self.lng, self.lat]
    }
}

/// The plane that touches the WGS 84 ellipsoid at one latitude. Within 50 miles of that latitude
/// its distances are accurate to 0.5%, and they need no trigonometry.
#[derive(Clone, Copy)]
pub(super) struct LocalPlane {
    miles_per_degree_lat: f64,
    miles_per_degree_lng: f64,
}

/// The point of a line that is closest to some other point.
#[derive(Clone, Copy)]
pub(super) struct ClosestPoint {
    pub segment_index: usize,
    /// From 0 at the start of the segment to 1 at its end.
    pub fraction: f64,
    pub distance_miles: f64,
}

impl LocalPlane {
    pub fn at(point: Coordinate) -> Self {
        // The leading terms of the series for the length of a degree.
        let cosine = point.lat.to_radians().cos();
        let cosine_double = 2.0 * cosine * cosine - 1.0;
        let cosine_triple = cosine * (2.0 * cosine_double - 1.0);
        Self {
            miles_per_degree_lat: 69.0548 - 0.3479 * cosine_double,
            miles_per_degree_lng: 69.2287 * cosine - 0.0581 * cosine_triple,
        }
    }

    fn calculate_offset_miles(self, from: Coordinate, to: Coordinate) -> (f64, f64) {
        ((to.lng - from.lng) * self.miles_per_degree_lng, (to.lat - from.lat) * self.miles_per_degree_lat)
    }

    /// `line` must have at least two points.
    pub fn find_closest_point(self, point: Coordinate, line: &[Coordinate]) -> ClosestPoint {
        let (mut segment_index, mut fraction, mut distance_squared) = (0, 0.0, f64::INFINITY);
        for (index, segment) in line.windows(2).enumerate() {
            let (x, y) = self.calculate_offset_miles(segment[0], point);
            let (dx, dy) = self.calculate_offset_miles(segment[0], segment[1]);
            let length_squared = (dx * dx + dy * dy).max(f64::MIN_POSITIVE);
            let along = ((x * dx + y * dy) / length_squared).clamp(0.0, 1.0);
            let candidate = (x - along * dx).powi(2) + (y - along * dy).powi(2);
            if candidate < distance_squared {
                (segment_index, fraction, distance_squared) = (index, along, candidate);
            }
        }
        ClosestPoint { segment_index, fraction, distance_miles: distance_squared.sqrt() }
    }
}

/// The length of a segment of a highway, which is short enough to be measured on a plane.
pub(super) fn calculate_segment_miles(from: Coordinate, to: Coordinate) -> f64 {
    let (x, y) = LocalPlane::at(from.interpolate(to, 0.5)).calculate_offset_miles(from, to);
    (x * x + y * y).sqrt()
}

pub(super) fn calculate_line_miles(line: &[Coordinate]) -> f64 {
    line.windows(2).map(|segment| calculate_segment_miles(segment[0], segment[1])).sum()
}

/// A box in degrees that holds everything within `margin_miles` of `points`.
pub(super) fn calculate_envelope(points: &[Coordinate], margin_miles: f64) -> AABB<[f64; 2]> {
    // A lower bound of the length of a degree of latitude, so that the box is never too small.
    const MIN_MILES_PER_DEGREE: f64 = 68.0;
    let (mut min, mut max) = (points[0], points[0]);
    for point in points {
        min = Coordinate { lat: min.lat.min(point.lat), lng: min.lng.min(point.lng) };
        max = Coordinate { lat: max.lat.max(point.lat), lng: max.lng.max(point.lng) };
    }
    let lat_margin = margin_miles / MIN_MILES_PER_DEGREE;
    let polar_lat = (min.lat.abs().max(max.lat.abs()) + lat_margin).min(89.0);
    let lng_margin = lat_margin / polar_lat.to_radians().cos();
    AABB::from_corners([min.lng - lng_margin, min.lat - lat_margin], [max.lng + lng_margin, max.lat + lat_margin])
}
