//! Spans of whole days in a carrier's time zone.

use jiff::Timestamp;
use jiff::civil::Date;
use jiff::tz::TimeZone;

use crate::banking_calendar::get_local_date;
use crate::error::{ApiError, ApiResult};

/// From the first instant of one day up to, and not including, the first instant after another.
#[derive(Clone, Copy, Debug)]
pub struct LocalPeriod {
    pub start: Timestamp,
    pub end: Timestamp,
}

impl LocalPeriod {
    pub fn from_dates(first_date: Date, last_date: Date, time_zone: &TimeZone) -> ApiResult<Self> {
        let end_date = last_date.tomorrow().map_err(ApiError::internal)?;
        Ok(Self { start: get_day_start(first_date, time_zone)?, end: get_day_start(end_date, time_zone)? })
    }

    pub fn from_day_of(time: Timestamp, time_zone: &TimeZone) -> ApiResult<Self> {
        let date = get_local_date(time, time_zone);
        Self::from_dates(date, date, time_zone)
    }

    pub fn from_month_of(time: Timestamp, time_zone: &TimeZone) -> ApiResult<Self> {
        let date = get_local_date(time, time_zone);
        Self::from_dates(date.first_of_month(), date.last_of_month(), time_zone)
    }
}

fn get_day_start(date: Date, time_zone: &TimeZone) -> ApiResult<Timestamp> {
    time_zone.to_timestamp(date.into()).map_err(ApiError::internal)
}
