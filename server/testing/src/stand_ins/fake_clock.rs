use std::sync::Mutex;

use jiff::{SignedDuration, Timestamp};
use milecairn::clock::{Clock, SystemClock};

/// Follows the system clock until a time is set, and then stays at that time.
#[derive(Default)]
pub struct FakeClock {
    fixed_time: Mutex<Option<Timestamp>>,
}

impl FakeClock {
    pub fn set_time(&self, time: Timestamp) {
        *self.fixed_time.lock().unwrap() = Some(time);
    }

    /// Takes an RFC 3339 time, such as `2027-01-15T14:00:00-06:00`.
    pub fn set_time_from_text(&self, text: &str) {
        self.set_time(text.parse().expect("text is an RFC 3339 time"));
    }

    pub fn advance_time(&self, duration: SignedDuration) {
        self.set_time(self.now() + duration);
    }

    pub fn follow_system_time(&self) {
        *self.fixed_time.lock().unwrap() = None;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> Timestamp {
        self.fixed_time.lock().unwrap().unwrap_or_else(|| SystemClock.now())
    }
}
