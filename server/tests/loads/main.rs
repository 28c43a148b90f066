mod actions;
mod filters;
mod helpers;
mod import;
mod profit;
