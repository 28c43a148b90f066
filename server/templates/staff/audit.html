{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block subtitle %}Who did what, newest first. Entries cannot be changed or deleted.{% endblock %}

{% block content %}
{% let is_filtered = query.subject.is_some() || query.actor.is_some() %}
<nav class="tabs" aria-label="Filter">
  {{ ui::tab("/staff/audit", "Staff", !is_filtered && !query.everyone) }}
  {{ ui::tab("/staff/audit?everyone=true", "Everyone", !is_filtered && query.everyone) }}
  {% if query.subject.is_some() %}{{ ui::tab(shell.build_page_url(""), "One record", true) }}
  {% else if query.actor.is_some() %}{{ ui::tab(shell.build_page_url(""), "One person", true) }}{% endif %}
</nav>

{% call ui::card() %}
{% if entries.items.is_empty() %}
  {{ ui::empty_state("list", "No entries", "Decisions, changes, sign-ins and revealed numbers are recorded here.") }}
{% else %}
  {% call ui::table("Audit log") %}
    <thead><tr><th>When</th><th>Who</th><th>What</th><th>Record</th></tr></thead>
    <tbody>
      {% for entry in entries.items %}
      <tr>
        <td class="nowrap">{{ entry.created_at|time }}</td>
        <td class="nowrap">{{ entry.actor_name.as_deref().unwrap_or("Milecairn") }}<small>{{ entry.actor_kind|words }}</small></td>
        <td><strong>{{ entry.action|words }}</strong><small>{{ entry.describe_details() }}</small></td>
        <td>{% if let (Some(name), Some(url)) = (entry.subject_name.as_ref(), entry.subject_url.as_ref()) %}<a href="{{ url }}">{{ name }}</a>{% endif %}</td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(entries.next_cursor) }}
{% endblock %}
