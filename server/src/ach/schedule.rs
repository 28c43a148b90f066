//! When an ACH file sent now settles, and whether that keeps a payout's promised date.

use std::sync::LazyLock;

use jiff::Timestamp;
use jiff::civil::{Date, DateTime, Time};
use jiff::tz::TimeZone;

use crate::banking_calendar::{get_next_banking_day, is_banking_day};

static EASTERN_TIME_ZONE: LazyLock<TimeZone> =
    LazyLock::new(|| TimeZone::get("America/New_York").expect("the time zone database has America/New_York"));

#[derive(Clone, Copy, Debug)]
pub struct AchWindow {
    pub today: Date,
    /// The date on which a file uploaded now settles.
    pub effective_date: Date,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum DeliveryAdvice {
    /// Promised for a later date than the next file's.
    Scheduled,
    InNextFile,
    /// Promised for today, after same-day ACH has closed.
    SendByWire,
    Overdue,
}

impl AchWindow {
    pub fn is_same_day(&self) -> bool {
        self.effective_date == self.today
    }

    pub fn get_advice(&self, payment_date: Date) -> DeliveryAdvice {
        if payment_date < self.today {
            DeliveryAdvice::Overdue
        } else if payment_date < self.effective_date {
            DeliveryAdvice::SendByWire
        } else if payment_date == self.effective_date {
            DeliveryAdvice::InNextFile
        } else {
            DeliveryAdvice::Scheduled
        }
    }
}

pub fn get_ach_window(now: Timestamp, same_day_deadline: Time) -> AchWindow {
    let eastern_time = get_eastern_time(now);
    let today = eastern_time.date();
    let is_open = is_banking_day(today) && eastern_time.time() < same_day_deadline;
    AchWindow { today, effective_date: if is_open { today } else { get_next_banking_day(today) } }
}

/// The factor's books and its bank both keep Eastern time.
pub fn get_eastern_date(now: Timestamp) -> Date {
    get_eastern_time(now).date()
}

pub(super) fn get_eastern_time(now: Timestamp) -> DateTime {
    EASTERN_TIME_ZONE.to_datetime(now)
}
