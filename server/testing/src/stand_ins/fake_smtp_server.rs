use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

struct ServerState {
    /// The client's lines of each accepted message, envelope included.
    transcripts: Vec<Vec<String>>,
    recipient_reply: &'static str,
    is_stopped: bool,
}

/// An SMTP server on a loopback port that keeps what it receives.
pub struct FakeSmtpServer {
    pub url: String,
    state: Arc<Mutex<ServerState>>,
}

impl FakeSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state =
            Arc::new(Mutex::new(ServerState { transcripts: Vec::new(), recipient_reply: "250 ok", is_stopped: false }));
        let server_state = state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_session(stream, server_state.clone()));
            }
        });
        Self { url, state }
    }

    /// Sets the reply to `RCPT`, such as `550 no such user`.
    pub fn set_recipient_reply(&self, reply: &'static str) {
        self.state.lock().unwrap().recipient_reply = reply;
    }

    /// While stopped, the server drops every connection at its next command.
    pub fn set_stopped(&self, is_stopped: bool) {
        self.state.lock().unwrap().is_stopped = is_stopped;
    }

    pub fn list_transcripts(&self) -> Vec<Vec<String>> {
        self.state.lock().unwrap().transcripts.clone()
    }
}

async fn serve_session(stream: TcpStream, state: Arc<Mutex<ServerState>>) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut transcript = Vec::new();
    let mut is_reading_message = false;
    writer.write_all(b"220 localhost ESMTP\r\n").await?;
    while let Some(line) = lines.next_line().await? {
        if state.lock().unwrap().is_stopped {
            break;
        }
        transcript.push(line.clone());
        let reply = match line.as_str() {
            "." => {
                is_reading_message = false;
                state.lock().unwrap().transcripts.push(std::mem::take(&mut transcript));
                "250 queued"
            }
            _ if is_reading_message => continue,
            "DATA" => {
                is_reading_message = true;
                "354 go ahead"
            }
            command if command.starts_with("RCPT") => state.lock().unwrap().recipient_reply,
            _ => "250 ok",
        };
        writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
    }
    Ok(())
}
