//! Rebuilds `server/data` from its public sources. `server/data/README.md` says where to get them.

mod cities;
#[path = "../../src/geo/city_name.rs"]
mod city_name;
mod graph;
mod junctions;
mod projection;
mod roads;

use std::{env, fs, path::PathBuf};

use anyhow::{Context, Result, bail};

fn main() -> Result<()> {
    let arguments: Vec<PathBuf> = env::args_os().skip(1).map(PathBuf::from).collect();
    let [source_directory, output_directory] = arguments.as_slice() else {
        bail!("usage: milecairn-data-builder <source_directory> <output_directory>");
    };
    let read_source = |file_name: &str| {
        let path = source_directory.join(file_name);
        fs::read_to_string(&path).with_context(|| format!("cannot read {}", path.display()))
    };

    let city_table = cities::build_city_table(&read_source("cities500.txt")?, &read_source("US.txt")?)?;
    fs::write(output_directory.join("cities.tsv"), &city_table)?;
    println!("cities.tsv: {} places", city_table.lines().count());

    let roads = roads::read_roads(&source_directory.join("ne_10m_roads_north_america.shp"))?;
    let edge_table = graph::build_edge_table(junctions::split_at_junctions(&roads))?;
    fs::write(output_directory.join("highways.tsv"), &edge_table)?;
    println!("highways.tsv: {} edges", edge_table.lines().count());
    Ok(())
}
