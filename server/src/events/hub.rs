//! Routes events to the subscribers in this process.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast;

use super::{Audience, Topic};

const BUFFERED_EVENT_COUNT: usize = 32;

#[derive(Default)]
pub struct EventHub {
    senders: Mutex<HashMap<Audience, broadcast::Sender<Topic>>>,
}

impl EventHub {
    /// The receiver reports an error when it may have missed an event; reload and subscribe again.
    pub fn subscribe(&self, audience: Audience) -> broadcast::Receiver<Topic> {
        let mut senders = self.lock_senders();
        senders.entry(audience).or_insert_with(|| broadcast::Sender::new(BUFFERED_EVENT_COUNT)).subscribe()
    }

    pub(super) fn dispatch_event(&self, audience: Audience, topic: Topic) {
        let mut senders = self.lock_senders();
        if senders.get(&audience).is_some_and(|sender| sender.send(topic).is_err()) {
            senders.remove(&audience);
        }
    }

    /// Closes every subscription, which makes each app reconnect and refetch.
    pub fn disconnect_all(&self) {
        self.lock_senders().clear();
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Audience, broadcast::Sender<Topic>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
