use milecairn::config::SmtpConfig;
use milecairn::mail::{Mail, Mailer, PdfAttachment, SmtpMailer};
use milecairn_testing::stand_ins::FakeSmtpServer;
use uuid::{Uuid, uuid};

const MAIL_ID: Uuid = uuid!("01a2b3c4-d5e6-7f80-9a1b-2c3d4e5f6071");

async fn send_over_loopback(
    subject: &str,
    attachment: Option<PdfAttachment>,
    recipient_reply: &'static str,
) -> anyhow::Result<Vec<String>> {
    let server = FakeSmtpServer::start().await;
    server.set_recipient_reply(recipient_reply);
    let config =
        SmtpConfig { smtp_url: server.url.clone().into(), mail_from: "Milecairn <no-reply@factor.example>".to_owned() };
    let mail = Mail { id: MAIL_ID, ..Mail::new("robin@carrier.example", subject, "Paid today.") };
    SmtpMailer::new(&config)?.send_mail(&mail, attachment).await?;
    Ok(server.list_transcripts().remove(0))
}

#[tokio::test]
async fn smtp_mailer_sends_envelope_subject_and_body() {
    let transcript = send_over_loopback("Funded", None, "250 ok").await.unwrap();

    for expected_line in
        ["MAIL FROM:<no-reply@factor.example>", "RCPT TO:<robin@carrier.example>", "Subject: Funded", "Paid today."]
    {
        assert!(transcript.iter().any(|line| line == expected_line), "{expected_line} not in {transcript:?}");
    }
}

#[tokio::test]
async fn message_id_is_the_mail_id_at_the_sender_domain() {
    let transcript = send_over_loopback("Funded", None, "250 ok").await.unwrap();

    assert!(transcript.contains(&format!("Message-ID: <{MAIL_ID}@factor.example>")), "{transcript:?}");
}

#[tokio::test]
async fn line_break_in_a_subject_adds_no_header() {
    let transcript = send_over_loopback("Funded\r\nBcc: other@carrier.example", None, "250 ok").await.unwrap();

    assert!(!transcript.iter().any(|line| line.starts_with("Bcc:")));
}

#[tokio::test]
async fn smtp_mailer_attaches_a_pdf() {
    let attachment = PdfAttachment { file_name: "packet.pdf".to_owned(), content: b"%PDF-1.7".to_vec() };

    let transcript = send_over_loopback("Invoice", Some(attachment), "250 ok").await.unwrap();

    assert!(transcript.iter().any(|line| line == r#"Content-Disposition: attachment; filename="packet.pdf""#));
}

#[tokio::test]
async fn refused_recipient_is_an_error() {
    let error = send_over_loopback("Funded", None, "550 no such user").await.unwrap_err();

    assert!(error.to_string().contains("no such user"));
}
