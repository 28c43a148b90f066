use milecairn::config::SmtpConfig;
use milecairn::mail::{Mail, Mailer, PdfAttachment, SmtpMailer};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpListener;

/// Serves one SMTP session, and returns the client's lines up to the end of the message.
async fn serve_session(listener: TcpListener, recipient_reply: &'static str) -> Vec<String> {
    let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut transcript = Vec::new();
    let mut is_reading_message = false;
    writer.write_all(b"220 localhost ESMTP\r\n").await.unwrap();
    while let Some(line) = lines.next_line().await.unwrap() {
        let reply = match line.as_str() {
            "." => Some("250 queued"),
            _ if is_reading_message => None,
            "DATA" => Some("354 go ahead"),
            command if command.starts_with("RCPT") => Some(recipient_reply),
            _ => Some("250 ok"),
        };
        if let Some(reply) = reply {
            writer
                .write_all(format!("{reply}\r\n").as_bytes())
                .await
                .unwrap();
        }
        if line == "." || line == "QUIT" {
            break;
        }
        is_reading_message |= line == "DATA";
        transcript.push(line);
    }
    transcript
}

async fn send_over_loopback(
    subject: &str,
    attachment: Option<PdfAttachment>,
    recipient_reply: &'static str,
) -> anyhow::Result<Vec<String>> {
    let listener = TcpListener::bind("127.0.0.1:0").await?;
    let config = SmtpConfig {
        smtp_url: format!("smtp://{}", listener.local_addr()?).into(),
        mail_from: "Milecairn <no-reply@factor.example>".to_owned(),
    };
    let session = tokio::spawn(serve_session(listener, recipient_reply));
    let mail = Mail {
        to: "robin@carrier.example".to_owned(),
        subject: subject.to_owned(),
        body: "Paid today.".to_owned(),
    };
    SmtpMailer::new(&config)?
        .send_mail(&mail, attachment)
        .await?;
    Ok(session.await?)
}

#[tokio::test]
async fn smtp_mailer_sends_envelope_subject_and_body() {
    let transcript = send_over_loopback("Funded", None, "250 ok").await.unwrap();

    for expected_line in [
        "MAIL FROM:<no-reply@factor.example>",
        "RCPT TO:<robin@carrier.example>",
        "Subject: Funded",
        "Paid today.",
    ] {
        assert!(
            transcript.iter().any(|line| line == expected_line),
            "{expected_line} not in {transcript:?}"
        );
    }
}

#[tokio::test]
async fn line_break_in_a_subject_adds_no_header() {
    let transcript = send_over_loopback("Funded\r\nBcc: other@carrier.example", None, "250 ok")
        .await
        .unwrap();

    assert!(!transcript.iter().any(|line| line.starts_with("Bcc:")));
}

#[tokio::test]
async fn smtp_mailer_attaches_a_pdf() {
    let attachment = PdfAttachment {
        file_name: "packet.pdf".to_owned(),
        content: b"%PDF-1.7".to_vec(),
    };

    let transcript = send_over_loopback("Invoice", Some(attachment), "250 ok")
        .await
        .unwrap();

    assert!(
        transcript
            .iter()
            .any(|line| line == r#"Content-Disposition: attachment; filename="packet.pdf""#)
    );
}

#[tokio::test]
async fn refused_recipient_is_an_error() {
    let error = send_over_loopback("Funded", None, "550 no such user")
        .await
        .unwrap_err();

    assert!(error.to_string().contains("no such user"));
}
