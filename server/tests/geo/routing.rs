use milecairn::geo::{
    Coordinate, PointIndex, RoadDestination, RoadDistances, Route, calculate_road_miles, find_route, find_routes,
    resolve_city,
};
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;

/// Driving distances from travel sites.
const REFERENCE_LANES: [(&str, &str, f64); 10] = [
    ("Omaha, NE", "Denver, CO", 540.0),
    ("Los Angeles, CA", "Phoenix, AZ", 372.0),
    ("Atlanta, GA", "Miami, FL", 663.0),
    ("Salt Lake City, UT", "Reno, NV", 522.0),
    ("Newark, NJ", "Chicago, IL", 780.0),
    ("Denver, CO", "Las Vegas, NV", 750.0),
    ("New York, NY", "Miami, FL", 1281.0),
    ("Chicago, IL", "Houston, TX", 1084.0),
    ("Chicago, IL", "San Francisco, CA", 2131.0),
    ("Los Angeles, CA", "Houston, TX", 1556.0),
];

fn locate(query: &str) -> Coordinate {
    resolve_city(query).unwrap().coordinate
}

fn find_city_route(origin: &str, destination: &str) -> Route {
    find_route(locate(origin), locate(destination)).unwrap()
}

#[test]
fn reference_lanes_are_within_two_percent() {
    for (origin, destination, expected_miles) in REFERENCE_LANES {
        let miles = find_city_route(origin, destination).distance_miles();
        let error = (miles - expected_miles).abs() / expected_miles;
        assert!(error <= 0.02, "{origin} to {destination}: {miles} mi, expected {expected_miles}");
    }
}

#[test]
fn route_names_its_longest_highway_first() {
    assert_eq!(find_city_route("Omaha, NE", "Denver, CO").list_highway_names(), ["I-80", "I-76"]);
}

#[test]
fn route_runs_from_the_origin_to_the_destination() {
    let route = find_city_route("Omaha, NE", "Denver, CO");
    assert_eq!(route.points().first(), Some(&locate("Omaha, NE")));
    assert_eq!(route.points().last(), Some(&locate("Denver, CO")));
}

#[test]
fn alternatives_follow_other_highways() {
    let routes = find_routes(&[locate("Chicago, IL"), locate("Los Angeles, CA")], 3);
    let mut names: Vec<_> = routes.iter().map(Route::list_highway_names).collect();
    names.sort();
    names.dedup();
    assert_eq!(names.len(), 3, "{names:?}");
}

#[test]
fn smaller_max_count_gives_a_prefix_of_the_alternatives() {
    let waypoints = [locate("Chicago, IL"), locate("Los Angeles, CA")];
    assert_eq!(find_routes(&waypoints, 2)[1].points(), find_routes(&waypoints, 3)[1].points());
}

#[test]
fn via_city_moves_the_route_to_its_corridor() {
    let waypoints = ["Des Moines, IA", "Kansas City, MO", "Denver, CO"].map(locate);
    assert_eq!(find_routes(&waypoints, 1)[0].list_highway_names()[0], "I-70");
}

#[test]
fn two_points_on_one_edge_are_joined_directly_in_both_directions() {
    let interstate = find_city_route("Salt Lake City, UT", "Reno, NV");
    let (east, west) = (interstate.locate_mile(85.0), interstate.locate_mile(100.0));
    for (origin, destination) in [(east, west), (west, east)] {
        let miles = calculate_road_miles(origin, destination).unwrap();
        assert!((miles - 15.0).abs() < 0.01, "{miles}");
    }
}

#[test]
fn route_to_the_same_place_has_no_length() {
    assert_eq!(find_city_route("Omaha, NE", "Omaha, NE").distance_miles(), 0.0);
}

#[test]
fn place_far_from_the_highways_has_no_route() {
    assert!(find_route(locate("Seattle, WA"), locate("Anchorage, AK")).is_none());
}

fn generate_inland_point() -> impl Strategy<Value = Coordinate> {
    (35.0..41.0, -103.0..-80.0).prop_map(|(lat, lng)| Coordinate { lat, lng })
}

proptest! {
    #![proptest_config(create_proptest_config(16))]

    #[test]
    fn landmark_search_agrees_with_dijkstra(
        origin in generate_inland_point(),
        destination in generate_inland_point(),
    ) {
        let distances = RoadDistances::calculate_from(origin).unwrap();
        let expected_miles = distances.get_miles_to(&RoadDestination::find(destination).unwrap());
        let miles = calculate_road_miles(origin, destination);
        prop_assert!((miles.unwrap() - expected_miles).abs() < 0.05);
    }

    #[test]
    fn corridor_agrees_with_dense_sampling_of_the_route(
        origin in generate_inland_point(),
        offsets in prop::collection::vec((0.0..1.0, -0.15..0.15, -0.15..0.15), 30),
    ) {
        const SAMPLES_PER_MILE: f64 = 20.0;
        let route = find_route(origin, Coordinate { lng: origin.lng + 2.0, ..origin }).unwrap();
        let points: Vec<Coordinate> = offsets
            .iter()
            .map(|(share, north, east)| {
                let point = route.locate_mile(route.distance_miles() * share);
                Coordinate { lat: point.lat + north, lng: point.lng + east }
            })
            .collect();
        let samples: Vec<Coordinate> = (0..=(route.distance_miles() * SAMPLES_PER_MILE) as u32)
            .map(|index| route.locate_mile(f64::from(index) / SAMPLES_PER_MILE))
            .collect();

        let matches = PointIndex::new(points.iter().copied()).find_along(&route, 5.0);

        for (index, point) in points.iter().enumerate() {
            let distances = samples.iter().map(|sample| sample.calculate_distance_miles(*point));
            let expected_miles = distances.fold(f64::INFINITY, f64::min);
            match matches.iter().find(|found| found.index == index) {
                Some(found) => prop_assert!((found.off_route_miles - expected_miles).abs() < 0.06),
                None => prop_assert!(expected_miles > 4.95),
            }
        }
    }
}
