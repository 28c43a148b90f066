//! Replaces one value of each sample request at a time. The server may refuse, but never with a 5xx.

use reqwest::Url;
use serde_json::Value;

use crate::route_table::{OPENAPI, Route, list_routes};
use crate::scenario::Scenario;
use crate::unusual_values::{format_value, list_unusual_cursors, list_unusual_values};

fn parse_url(path: &str) -> Url {
    Url::parse(&format!("http://localhost{path}")).unwrap()
}

fn with_url(route: &Route, url: &Url) -> Route {
    let path = url.as_str().replace("http://localhost", "").replace("%3C", "<").replace("%3E", ">");
    Route { path, ..route.clone() }
}

fn vary_parameters(route: &Route) -> Vec<Route> {
    let original_url = parse_url(&route.path);
    let mut variants = Vec::new();
    for parameter in route.find_operation()["parameters"].as_array().into_iter().flatten() {
        let name = parameter["name"].as_str().unwrap();
        let cursors = if name == "cursor" { list_unusual_cursors() } else { Vec::new() };
        for text in list_unusual_values().iter().chain(&cursors).map(format_value) {
            let mut url = original_url.clone();
            if parameter["in"] == "query" {
                let other_pairs = original_url.query_pairs().filter(|(key, _)| key != name);
                url.query_pairs_mut().clear().extend_pairs(other_pairs).append_pair(name, &text);
            } else if parameter["in"] == "path" {
                let mut segments: Vec<_> = route.path.split('?').next().unwrap().split('/').skip(1).collect();
                segments[find_segment_index(route, name)] = &text;
                url.path_segments_mut().unwrap().clear().extend(segments);
            }
            variants.push(with_url(route, &url));
        }
    }
    variants
}

fn find_segment_index(route: &Route, parameter_name: &str) -> usize {
    let operation = route.find_operation();
    let mut paths = OPENAPI["paths"].as_object().unwrap().iter();
    let (template, _) =
        paths.find(|(_, path)| path.as_object().unwrap().values().any(|other| other == operation)).unwrap();
    template.split('/').skip(1).position(|part| part == format!("{{{parameter_name}}}")).unwrap()
}

fn list_property_names(schema: &Value) -> Vec<String> {
    if let Some(reference) = schema["$ref"].as_str() {
        return list_property_names(OPENAPI.pointer(&reference[1..]).unwrap());
    }
    let own_names = schema["properties"].as_object().into_iter().flatten().map(|(name, _)| name.clone());
    let parts = ["allOf", "oneOf"].into_iter().flat_map(|keyword| schema[keyword].as_array().into_iter().flatten());
    own_names.chain(parts.flat_map(list_property_names)).collect()
}

fn list_pointers(value: &Value, pointer: String) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => fields.iter().map(|(name, child)| (name.clone(), child)).collect(),
        Value::Array(items) => items.iter().enumerate().map(|(index, child)| (index.to_string(), child)).collect(),
        _ => Vec::new(),
    };
    let descendants = children.into_iter().flat_map(|(key, child)| list_pointers(child, format!("{pointer}/{key}")));
    descendants.chain([pointer.clone()]).collect()
}

/// Varies each value of the sample body, and each property that the schema has besides.
fn vary_body(route: &Route) -> Vec<Route> {
    let Some(sample) = route.body.as_deref().map(|body| serde_json::from_str::<Value>(body).unwrap()) else {
        return Vec::new();
    };
    let schema = &route.find_operation()["requestBody"]["content"]["application/json"]["schema"];
    let other_names: Vec<_> =
        list_property_names(schema).into_iter().filter(|name| sample.get(name).is_none()).collect();
    let mut bodies = Vec::new();
    for value in list_unusual_values() {
        for pointer in list_pointers(&sample, String::new()) {
            let mut body = sample.clone();
            *body.pointer_mut(&pointer).unwrap() = value.clone();
            bodies.push(body);
        }
        for name in &other_names {
            let mut body = sample.clone();
            body[name] = value.clone();
            bodies.push(body);
        }
    }
    bodies.iter().map(|body| Route { body: Some(body.to_string()), ..route.clone() }).collect()
}

async fn assert_no_server_error(create_variants: fn(&Route) -> Vec<Route>) {
    let scenario = Scenario::create().await;
    let mut routes = list_routes();
    routes.dedup_by_key(|route| route.find_operation());
    let variants: Vec<_> = routes.iter().flat_map(create_variants).collect();
    assert!(variants.len() > 1_000);

    let mut failures = Vec::new();
    for variant in variants {
        if scenario.send_as(Some(&scenario.carrier.owner), &variant).await.status >= 500 {
            failures.push(format!(
                "{} {:.200} {:.200}",
                variant.method,
                variant.path,
                variant.body.unwrap_or_default()
            ));
        }
    }
    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

#[tokio::test]
async fn unusual_path_and_query_values_cause_no_server_error() {
    assert_no_server_error(vary_parameters).await;
}

#[tokio::test]
async fn unusual_body_values_cause_no_server_error() {
    assert_no_server_error(vary_body).await;
}

#[tokio::test]
async fn body_over_256_kb_is_refused_in_the_error_format() {
    let scenario = Scenario::create().await;

    for route in list_routes().into_iter().filter(|route| route.body.is_some()) {
        let route = Route { body: Some(" ".repeat(256 * 1024 + 1)), ..route };
        let response = scenario.send_as(Some(&scenario.carrier.owner), &route).await;
        assert_eq!(
            (response.status, response.json["code"].as_str()),
            (413, Some("request_too_large")),
            "{}",
            route.path
        );
    }
}
