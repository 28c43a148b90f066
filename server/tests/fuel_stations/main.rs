mod import;
mod lane;
mod optimizer;
mod plan;
mod search;
