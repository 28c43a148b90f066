{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block subtitle %}Messages from owners and drivers, and their requests for a call relay, a credit review or closure.{% endblock %}

{% block content %}
<div class="row spread">
  <nav class="tabs" aria-label="Filter">
    {{ ui::tab("/staff/support", "Waiting for a reply", query.is_default_tab()) }}
    {{ ui::tab("/staff/support?tab=requests", "Open requests", query.tab == REQUESTS_TAB) }}
    {{ ui::tab("/staff/support?tab=all", "All conversations", query.tab == ALL_TAB) }}
  </nav>
  {{ ui::search("Reference, such as R-1042", query.search_text) }}
</div>
{% if has_open_requests && query.is_default_tab() %}
  {% call ui::banner("info") %}There are <a href="/staff/support?tab=requests">open requests</a> too.{% endcall %}
{% endif %}

{% call ui::card() %}
{% if !rows.items.is_empty() %}
  {% call ui::table("Conversations") %}
    <thead><tr><th>From</th><th>Message</th><th>Status</th><th class="number">Sent</th></tr></thead>
    <tbody>
      {% for row in rows.items %}
      {% let (icon_name, title) = self::describe_request(row.kind) %}
      <tr>
        <td>
          <div class="media">
            <span class="tile info">{{ ui::icon(icon_name) }}</span>
            <div><a class="row-link" href="/staff/support/{{ row.thread_id }}">{{ row.user_name }}</a><small>{{ row.carrier_name }}</small></div>
          </div>
        </td>
        <td>
          {% if let Some(reference) = row.reference %}
            <strong>{{ title }}</strong> <span class="mono muted">{{ reference }}</span>
            <small class="excerpt">{{ row.subject.as_deref().unwrap_or_default() }}</small>
          {% else %}
            <p class="excerpt">
              {% if row.is_from_staff %}<span class="muted">Staff:</span>{% endif %}
              {% if row.body.is_empty() %}Sent a document{% else %}{{ row.body }}{% endif %}
            </p>
          {% endif %}
        </td>
        <td>
          {% if row.reference.is_some() && !row.is_resolved %}{{ ui::badge("info", "Open") }}
          {% else if let Some(waiting_since) = row.waiting_since %}
            <span class="badge warning">Waiting {{ shell.get_time_since(waiting_since)|duration }}</span>
          {% else %}{{ ui::badge("neutral", "Answered") }}{% endif %}
        </td>
        <td class="number">{{ row.created_at|time }}</td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% else if query.is_search() %}
  {{ ui::empty_state("search", "No request has this reference", "Ask the caller to read it again. It is in their support chat.") }}
{% else if query.tab == REQUESTS_TAB %}
  {{ ui::empty_state("checkmark-circle", "No open requests", "Call relays, credit reviews and requests to close an account appear here.") }}
{% else if query.tab == ALL_TAB %}
  {{ ui::empty_state("chatbubbles", "No conversations yet", "Each owner and driver has one thread, which starts with their first message.") }}
{% else %}
  {{ ui::empty_state("checkmark-circle", "Nobody is waiting", "New messages appear here, the longest wait first.") }}
{% endif %}
{% endcall %}
{{ ui::pagination(rows.next_cursor) }}
{% endblock %}
