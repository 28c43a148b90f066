//! Finds the console's links and forms by following them, so that a new page needs no entry in a list.

use std::collections::{BTreeMap, BTreeSet};
use std::sync::LazyLock;

use milecairn_testing::TestConsole;
use regex::Regex;

pub static RECORD_ID: LazyLock<Regex> = LazyLock::new(|| Regex::new(r"[0-9a-f]{8}-[0-9a-f-]{27}").unwrap());
static LINK: LazyLock<Regex> = LazyLock::new(|| Regex::new(r##"(?:href|src)="(/staff/[^"#]*|\?[^"#]*)"##).unwrap());
static FORM: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r#"(?s)<form [^>]*method="post" action="([^"]+)"[^>]*>(.*?)</form>"#).unwrap());
static CONTROL: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(?s)<select.*?</select>|<(?:input|textarea|button)[^>]*>").unwrap());
static NAME: LazyLock<Regex> = LazyLock::new(|| Regex::new(r#"\sname="([^"]+)""#).unwrap());
static VALUE: LazyLock<Regex> = LazyLock::new(|| Regex::new(r#"\svalue="([^"]+)""#).unwrap());

/// Valid as an amount, a reason, a reference, a name and a card's last four digits.
const FILLER_TEXT: &str = "0012";

#[derive(Clone, Debug)]
pub struct ConsoleForm {
    pub action: String,
    pub fields: Vec<(String, String)>,
}

/// One URL and one form of each kind, by their text without record ids.
#[derive(Default)]
pub struct SiteMap {
    pub urls: BTreeMap<String, String>,
    pub forms: BTreeMap<String, ConsoleForm>,
}

pub async fn crawl_console(staff: &TestConsole) -> SiteMap {
    let mut site_map = SiteMap::default();
    let mut pending_urls = vec!["/staff/review".to_owned()];
    let mut seen_urls = BTreeSet::new();
    while let Some(url) = pending_urls.pop() {
        if url.starts_with("/staff/assets/") || !seen_urls.insert(url.clone()) {
            continue;
        }
        let response = staff.get(&url).await;
        assert!(response.status < 400, "the link to {url} answers {}", response.status);
        let html = response.body.replace("&#38;", "&").replace("&amp;", "&");
        let path = url.split('?').next().unwrap();
        for (_, [link]) in LINK.captures_iter(&html).map(|captures| captures.extract()) {
            pending_urls.push(if link.starts_with('?') { format!("{path}{link}") } else { link.to_owned() });
        }
        for (_, [action, content]) in FORM.captures_iter(&html).map(|captures| captures.extract()) {
            let fields: Vec<_> =
                CONTROL.find_iter(content).filter_map(|control| fill_control(control.as_str())).collect();
            let names: BTreeSet<_> = fields.iter().map(|(name, _)| remove_record_ids(name)).collect();
            let key = format!("{} {names:?}", remove_record_ids(action));
            site_map.forms.entry(key).or_insert(ConsoleForm { action: action.to_owned(), fields });
        }
        site_map.urls.entry(remove_record_ids(&url)).or_insert(url);
    }
    site_map
}

fn remove_record_ids(text: &str) -> String {
    RECORD_ID.replace_all(text, "{id}").into_owned()
}

/// Returns the control's name, with its value, its first option, or else text of its type.
fn fill_control(html: &str) -> Option<(String, String)> {
    let name = NAME.captures(html)?[1].to_owned();
    let value = match VALUE.captures(html) {
        Some(captures) => captures.extract::<1>().1[0],
        None if html.contains(r#"type="email""#) => "ap@debtor.example",
        None if html.contains(" required") => FILLER_TEXT,
        None => "",
    };
    Some((name, value.to_owned()))
}
