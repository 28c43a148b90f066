fn main() {
    // `sqlx::migrate!` embeds this directory, and cargo does not see a new file in it otherwise.
    println!("cargo:rerun-if-changed=migrations");
}
