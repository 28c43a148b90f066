//! The spherical Albers equal-area projection of the lower 48 states, in meters.

use geo::Coord;

const EARTH_RADIUS_METERS: f64 = 6_371_007.2;
const CENTRAL_MERIDIAN: f64 = -96.0;
/// The constants n and C of Snyder's formulas, for the standard parallels 29.5° and 45.5°.
const CONE_CONSTANT: f64 = 0.602_837_004_6;
const AREA_CONSTANT: f64 = 1.351_221_325_4;

/// Converts longitude (`x`) and latitude (`y`) to meters from the apex of the cone.
pub fn project(degrees: Coord) -> Coord {
    let radius = EARTH_RADIUS_METERS * (AREA_CONSTANT - 2.0 * CONE_CONSTANT * degrees.y.to_radians().sin()).sqrt()
        / CONE_CONSTANT;
    let angle = CONE_CONSTANT * (degrees.x - CENTRAL_MERIDIAN).to_radians();
    Coord { x: radius * angle.sin(), y: -radius * angle.cos() }
}

/// The inverse of [`project`].
pub fn unproject(meters: Coord) -> Coord {
    let scaled_radius = meters.x.hypot(meters.y) * CONE_CONSTANT / EARTH_RADIUS_METERS;
    let sine = (AREA_CONSTANT - scaled_radius.powi(2)) / (2.0 * CONE_CONSTANT);
    Coord {
        x: CENTRAL_MERIDIAN + (meters.x.atan2(-meters.y) / CONE_CONSTANT).to_degrees(),
        y: sine.asin().to_degrees(),
    }
}
