//! Documents grouped by load, most recently active load first.

use std::collections::HashMap;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::document::{Document, DocumentType, find_documents};
use crate::auth::Member;
use crate::error::ApiResult;
use crate::invoices::find_attached_document_ids;
use crate::pagination::{Page, PageQuery};
use crate::typed_values::escape_like_pattern;

const LOAD_CHOICE_COUNT: u16 = 20;

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DocumentSearch {
    /// Part of a load reference. For an owner, also of a broker, a city or an invoice number.
    pub q: Option<String>,
    #[serde(rename = "type")]
    #[param(inline)]
    pub document_type: Option<DocumentType>,
}

/// The cities and the broker are null for a driver, since they come from the rate confirmation.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoadTitle {
    #[schema(required)]
    load_ref: Option<String>,
    #[schema(required)]
    origin: Option<String>,
    #[schema(required)]
    destination: Option<String>,
    #[schema(required)]
    debtor_name: Option<String>,
}

/// The documents of one load, newest first. A document with no load is a group of its own.
#[derive(Debug, Serialize, ToSchema)]
pub struct DocumentGroup {
    #[serde(flatten)]
    title: LoadTitle,
    documents: Vec<Document>,
}

/// A load to which a new document can be tagged.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoadChoice {
    #[serde(flatten)]
    title: LoadTitle,
    has_rate_confirmation: bool,
    has_bol: bool,
}

#[derive(Clone, Copy, PartialEq)]
enum Scope {
    VisibleDocuments,
    /// Every load of the carrier, so that a driver can add what is missing.
    AllLoads,
}

struct GroupRow {
    id: Uuid,
    created_at: Timestamp,
    load_ref: Option<String>,
    origin: Option<String>,
    destination: Option<String>,
    debtor_name: Option<String>,
    document_ids: Vec<Uuid>,
}

impl GroupRow {
    fn into_title(self, member: &Member) -> LoadTitle {
        let restrict = |value: Option<String>| value.filter(|_| member.is_owner());
        LoadTitle {
            load_ref: self.load_ref,
            origin: restrict(self.origin),
            destination: restrict(self.destination),
            debtor_name: restrict(self.debtor_name),
        }
    }
}

pub async fn list_document_groups(
    connection: &mut PgConnection,
    member: &Member,
    search: &DocumentSearch,
    page: &PageQuery,
) -> ApiResult<Page<DocumentGroup>> {
    let groups = list_groups(connection, member, Scope::VisibleDocuments, search, page).await?;
    Ok(groups.map(|mut group| {
        group.documents.retain(|document| {
            document.is_visible_to(member)
                && search.document_type.is_none_or(|document_type| document.document_type == document_type)
        });
        group
    }))
}

pub async fn list_load_choices(
    connection: &mut PgConnection,
    member: &Member,
    search: &DocumentSearch,
) -> ApiResult<Vec<LoadChoice>> {
    let page = PageQuery { cursor: None, limit: Some(LOAD_CHOICE_COUNT) };
    let groups = list_groups(connection, member, Scope::AllLoads, search, &page).await?;
    let choices = groups.items.into_iter().map(|DocumentGroup { title, documents }| {
        let has_type = |document_type| documents.iter().any(|document| document.document_type == document_type);
        LoadChoice {
            title,
            has_rate_confirmation: has_type(DocumentType::RateConfirmation),
            has_bol: has_type(DocumentType::Bol),
        }
    });
    Ok(choices.collect())
}

/// Each group holds all documents of its load, those that `member` may not see included.
async fn list_groups(
    connection: &mut PgConnection,
    member: &Member,
    scope: Scope,
    search: &DocumentSearch,
    page: &PageQuery,
) -> ApiResult<Page<DocumentGroup>> {
    let rows = find_group_rows(connection, member, scope, search, page).await?;
    let rows = page.build_page(rows, |row| (row.created_at, row.id));
    let document_ids: Vec<Uuid> = rows.items.iter().flat_map(|row| row.document_ids.iter().copied()).collect();
    let mut documents_by_id: HashMap<Uuid, Document> =
        find_documents(connection, &document_ids).await?.into_iter().map(|document| (document.id, document)).collect();
    Ok(rows.map(|row| DocumentGroup {
        documents: row.document_ids.iter().filter_map(|id| documents_by_id.remove(id)).collect(),
        title: row.into_title(member),
    }))
}

/// A group is represented by its newest matching document. That lets the query walk the index
/// from the cursor and stop after a page, where `GROUP BY` would read all of a carrier's documents.
/// `OFFSET 0` keeps the planner from turning the probe for a newer document into a join over all of them.
async fn find_group_rows(
    connection: &mut PgConnection,
    member: &Member,
    scope: Scope,
    search: &DocumentSearch,
    page: &PageQuery,
) -> ApiResult<Vec<GroupRow>> {
    let (before_time, before_id) = page.decode_cursor()?.unwrap_or((Timestamp::MAX, Uuid::max()));
    let text = search.q.as_deref().map(str::trim).filter(|text| !text.is_empty());
    let driver_id = (!member.is_owner() && scope == Scope::VisibleDocuments).then_some(member.user_id);
    let details_pattern = text.filter(|_| member.is_owner()).map(|text| format!("%{}%", escape_like_pattern(text)));
    let attached_ids = match &details_pattern {
        Some(pattern) => find_attached_document_ids(connection, member.carrier_id, pattern).await?,
        None => Vec::new(),
    };
    let rows = sqlx::query_as!(
        GroupRow,
        r#"WITH matching AS NOT MATERIALIZED (
               SELECT id, load_ref, load_key, created_at FROM documents
               WHERE carrier_id = $1
                 AND ($2::uuid IS NULL OR uploaded_by = $2 OR type = 'bol')
                 AND (load_key IS NOT NULL OR NOT $3)
                 AND ($4::document_type IS NULL OR type = $4)
                 AND ($5::text IS NULL
                      OR strpos(load_key, (SELECT normalize_load_ref($5))) > 0
                      OR (type = 'rate_confirmation'
                          AND concat_ws('|', suggested_debtor_name, suggested_origin, suggested_destination) ILIKE $6)
                      OR id IN (SELECT unnest($10::uuid[])))
           ), heads AS (
               SELECT * FROM matching head
               WHERE (created_at, id) < ($7, $8) AND NOT EXISTS (
                   SELECT FROM matching newer
                   WHERE newer.load_key = head.load_key AND (newer.created_at, newer.id) > (head.created_at, head.id)
                   OFFSET 0
               )
               ORDER BY created_at DESC, id DESC LIMIT $9
           )
           SELECT head.id AS "id!", head.created_at AS "created_at!",
                  coalesce(confirmation.load_ref, head.load_ref) AS load_ref,
                  confirmation.suggested_origin AS "origin?", confirmation.suggested_destination AS "destination?",
                  coalesce(
                      (SELECT debtor.name FROM invoices i JOIN debtors debtor ON debtor.id = i.debtor_id
                       WHERE i.carrier_id = $1 AND i.load_key = head.load_key ORDER BY i.created_at DESC LIMIT 1),
                      confirmation.suggested_debtor_name
                  ) AS debtor_name,
                  coalesce(
                      (SELECT array_agg(id ORDER BY created_at DESC, id DESC) FROM documents
                       WHERE carrier_id = $1 AND load_key = head.load_key),
                      ARRAY[head.id]
                  ) AS "document_ids!"
           FROM heads head
           LEFT JOIN LATERAL (
               SELECT load_ref, suggested_origin, suggested_destination, suggested_debtor_name FROM documents
               WHERE carrier_id = $1 AND load_key = head.load_key AND type = 'rate_confirmation'
               ORDER BY created_at DESC LIMIT 1
           ) confirmation ON true
           ORDER BY head.created_at DESC, head.id DESC"#,
        member.carrier_id,
        driver_id,
        scope == Scope::AllLoads,
        search.document_type as Option<DocumentType>,
        text,
        details_pattern,
        before_time.to_sqlx(),
        before_id,
        page.get_row_limit(),
        &attached_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows)
}
