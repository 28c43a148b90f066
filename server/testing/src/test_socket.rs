use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

/// A client of `/events`.
pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    /// Connects and sends `token`, without waiting for the answer.
    pub async fn connect(base_url: &str, token: &str) -> Self {
        let (mut stream, _) = connect_async(format!("{}/events", base_url.replacen("http", "ws", 1))).await.unwrap();
        stream.send(Message::text(json!({ "token": token }).to_string())).await.unwrap();
        Self(stream)
    }

    /// Returns the next event, or the close code.
    pub async fn receive_event(&mut self) -> Result<Value, u16> {
        loop {
            let message = tokio::time::timeout(RECEIVE_TIMEOUT, self.0.next()).await.expect("an event arrives");
            match message.expect("the socket closes with a close frame").unwrap() {
                Message::Text(text) => return Ok(serde_json::from_str(&text).unwrap()),
                Message::Close(frame) => {
                    return Err(frame.expect("the close frame has a code").code.into());
                }
                _ => {}
            }
        }
    }

    /// Returns the events received up to and including the first with `topic`.
    pub async fn wait_for_topic(&mut self, topic: &str) -> Vec<Value> {
        let mut events: Vec<Value> = Vec::new();
        while events.last().is_none_or(|event| event["topic"] != topic) {
            events.push(self.receive_event().await.expect("the socket stays open"));
        }
        events
    }

    pub async fn wait_for_close_code(&mut self) -> u16 {
        loop {
            if let Err(code) = self.receive_event().await {
                return code;
            }
        }
    }
}
