//! The owner's question about a rejected invoice, and two threads that wait for staff.

use jiff::SignedDuration;
use milecairn::auth::Member;
use milecairn::documents::DocumentType;
use milecairn::invoices::fetch_invoice_record;
use milecairn::support::{NewSupportMessage, send_message};
use milecairn_testing::fixtures::documents::{Shipment, create_document};
use milecairn_testing::fixtures::support::reply_to_user;
use uuid::Uuid;

use super::Demo;

pub async fn load_support_threads(demo: &Demo<'_>) -> anyhow::Result<()> {
    load_owner_thread(demo).await?;
    let driver_question = "The pump in Joplin asked for a unit number. Which one do I use?";
    send_demo_message(demo, 22, demo.carriers.driver, create_text(driver_question)).await?;
    let hold_question = "My account says it’s on hold. I sent the new insurance certificate on Friday.";
    send_demo_message(demo, 95, demo.carriers.suspended_owner.to_member(), create_text(hold_question)).await
}

async fn load_owner_thread(demo: &Demo<'_>) -> anyhow::Result<()> {
    let owner = demo.carriers.owner.to_member();
    let invoice_id: Uuid = sqlx::query_scalar(
        "SELECT id FROM invoices WHERE carrier_id = $1 AND status = 'rejected' ORDER BY rejected_at DESC",
    )
    .bind(owner.carrier_id)
    .fetch_one(&demo.state.pool)
    .await?;
    let invoice = fetch_invoice_record(&mut *demo.state.pool.acquire().await?, invoice_id).await?;
    let shipment = Shipment {
        broker_name: invoice.get_debtor_name().to_owned(),
        load_ref: invoice.load_ref.unwrap_or_default(),
        ..Default::default()
    };
    let scanned_at = demo.now - SignedDuration::from_mins(10);
    let document = create_document(demo.state, scanned_at, owner, DocumentType::Bol, &shipment).await?;

    let question = create_text("Why did this one get kicked back? I delivered it on time.");
    send_demo_message(demo, 15, owner, NewSupportMessage { invoice_id: Some(invoice_id), ..question }).await?;
    send_demo_reply(demo, 13, "Hi, Dana. The signature on the BOL got cut off. Can you send the whole page?", None)
        .await?;
    sqlx::query(
        "UPDATE support_threads SET read_sequence = (SELECT max(sequence) FROM support_messages)
         WHERE user_id = $1",
    )
    .bind(owner.user_id)
    .execute(&demo.state.pool)
    .await?;
    let answer = create_text("Here’s a better scan.");
    send_demo_message(demo, 9, owner, NewSupportMessage { document_id: Some(document.id), ..answer }).await?;
    send_demo_reply(
        demo,
        7,
        "That works. Put it on the invoice and resubmit, and we’ll review it right away.",
        Some(invoice_id),
    )
    .await
}

fn create_text(body: &str) -> NewSupportMessage {
    NewSupportMessage { body: body.to_owned(), ..Default::default() }
}

async fn send_demo_message(
    demo: &Demo<'_>,
    age_minutes: i64,
    sender: Member,
    message: NewSupportMessage,
) -> anyhow::Result<()> {
    let sent_at = demo.now - SignedDuration::from_mins(age_minutes);
    send_message(&mut *demo.state.pool.acquire().await?, sent_at, sender, &message).await?;
    Ok(())
}

async fn send_demo_reply(
    demo: &Demo<'_>,
    age_minutes: i64,
    body: &str,
    invoice_id: Option<Uuid>,
) -> anyhow::Result<()> {
    let sent_at = demo.now - SignedDuration::from_mins(age_minutes);
    let mut connection = demo.state.pool.acquire().await?;
    Ok(reply_to_user(&mut connection, sent_at, demo.carriers.owner.user_id, body, invoice_id).await?)
}
