mod cities;
mod endpoints;
mod routing;
