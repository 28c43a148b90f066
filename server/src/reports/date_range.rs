//! Ranges of calendar dates, their division into intervals, and the range that came before.

use jiff::civil::{Date, Weekday};
use jiff::{Span, ToSpan};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

pub(super) const SUPPORTED_YEARS: std::ops::RangeInclusive<i16> = 2000..=2100;
const MAX_INTERVAL_COUNT: usize = 120;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ReportInterval)]
pub enum Interval {
    Day,
    /// From Monday to Sunday.
    #[default]
    Week,
    Month,
    Year,
}

impl Interval {
    fn get_last_date(self, date: Date) -> Date {
        match self {
            Self::Day => date,
            Self::Week => date + i64::from(date.weekday().until(Weekday::Sunday)).days(),
            Self::Month => date.last_of_month(),
            Self::Year => date.last_of_year(),
        }
    }

    fn to_span(self) -> Span {
        match self {
            Self::Day => 1.day(),
            Self::Week => 1.week(),
            Self::Month => 1.month(),
            Self::Year => 1.year(),
        }
    }
}

/// Both ends are included.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct DateRange {
    #[schema(value_type = String, format = Date)]
    pub from: Date,
    #[schema(value_type = String, format = Date)]
    pub to: Date,
}

impl DateRange {
    pub fn new(from: Date, to: Date) -> ApiResult<Self> {
        if from > to || !SUPPORTED_YEARS.contains(&from.year()) || !SUPPORTED_YEARS.contains(&to.year()) {
            let message = format!("from ({from}) must not be after to ({to}), and both must be in {SUPPORTED_YEARS:?}");
            return Err(ApiError::unprocessable("report_range_invalid", message));
        }
        Ok(Self { from, to })
    }

    /// Divides the range at calendar boundaries, so the first and the last part may be short.
    pub fn split(self, interval: Interval) -> ApiResult<Vec<Self>> {
        let mut parts = Vec::new();
        let mut from = self.from;
        while from <= self.to {
            if parts.len() == MAX_INTERVAL_COUNT {
                let message =
                    format!("a report is limited to {MAX_INTERVAL_COUNT} intervals; choose a longer interval");
                return Err(ApiError::unprocessable("report_range_too_long", message));
            }
            let to = interval.get_last_date(from).min(self.to);
            parts.push(Self { from, to });
            from = to + 1.day();
        }
        Ok(parts)
    }

    /// Returns the same days one `offset` earlier, so January 1 to 10 compares with December 1 to 10
    /// and a whole month with a whole month. Without `offset`, returns as many days just before.
    pub fn get_previous(self, offset: Option<Interval>) -> Self {
        let Some(offset) = offset else {
            let to = self.from - 1.day();
            return Self { from: to - (self.to - self.from), to };
        };
        let to = self.to - offset.to_span();
        let is_whole = offset.get_last_date(self.to) == self.to;
        Self { from: self.from - offset.to_span(), to: if is_whole { offset.get_last_date(to) } else { to } }
    }
}
