//! The sample requests of routes.txt, and their operations in the OpenAPI description.

use std::collections::BTreeSet;
use std::sync::LazyLock;

use milecairn::http::build_openapi;
use reqwest::Method;
use serde_json::Value;

pub static OPENAPI: LazyLock<Value> = LazyLock::new(|| serde_json::to_value(build_openapi()).unwrap());

#[derive(Clone, Copy, Debug, PartialEq, PartialOrd)]
pub enum Access {
    Public,
    SignedIn,
    Member,
    Owner,
}

#[derive(Clone, Debug)]
pub struct Route {
    pub access: Access,
    pub method: Method,
    /// With the query string.
    pub path: String,
    pub body: Option<String>,
}

impl Route {
    pub fn find_operation(&self) -> &'static Value {
        let segments: Vec<_> = self.path.split('?').next().unwrap().split('/').collect();
        let is_matching = |template: &str| {
            let parts: Vec<_> = template.split('/').collect();
            parts.len() == segments.len()
                && parts.iter().zip(&segments).all(|(part, segment)| part == segment || part.starts_with('{'))
        };
        let paths = OPENAPI["paths"].as_object().unwrap().iter();
        paths
            .filter(|(template, _)| is_matching(template))
            .min_by_key(|(template, _)| template.matches('{').count())
            .and_then(|(_, operations)| operations.get(self.method.as_str().to_lowercase()))
            .unwrap_or_else(|| panic!("{self:?} is not in the OpenAPI description"))
    }
}

pub fn list_routes() -> Vec<Route> {
    let lines = include_str!("routes.txt").lines();
    lines.filter(|line| !line.is_empty() && !line.starts_with('#')).map(parse_route).collect()
}

fn parse_route(line: &str) -> Route {
    let (request, body) = line.split_at(line.find('{').unwrap_or(line.len()));
    let [access, method, path] = request.split_whitespace().collect::<Vec<_>>()[..] else {
        panic!("expected access, method and path in {line:?}");
    };
    let access = match access {
        "public" => Access::Public,
        "signedIn" => Access::SignedIn,
        "member" => Access::Member,
        "owner" => Access::Owner,
        _ => panic!("unknown access {access:?}"),
    };
    Route {
        access,
        method: method.parse().unwrap(),
        path: path.to_owned(),
        body: (!body.is_empty()).then(|| body.to_owned()),
    }
}

fn list_operation_ids() -> Vec<&'static str> {
    let paths = OPENAPI["paths"].as_object().unwrap().values();
    let operations = paths.flat_map(|path| path.as_object().unwrap().values());
    operations.map(|operation| operation["operationId"].as_str().unwrap()).collect()
}

#[test]
fn every_operation_has_a_sample_request() {
    let sampled_ids: Vec<_> = list_routes().iter().map(|route| &route.find_operation()["operationId"]).collect();

    let missing_ids: Vec<_> =
        list_operation_ids().into_iter().filter(|id| !sampled_ids.iter().any(|sampled| sampled == id)).collect();

    assert_eq!(missing_ids, [""; 0]);
}

#[test]
fn operation_ids_are_unique() {
    let operation_ids = list_operation_ids();

    assert_eq!(operation_ids.iter().collect::<BTreeSet<_>>().len(), operation_ids.len());
}
