{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block subtitle %}Mail and background work that failed on every automatic attempt. Fix the cause, then retry.{% endblock %}

{% block content %}
{% call ui::card() %}
{% if jobs.items.is_empty() %}
  {{ ui::empty_state("checkmark-circle", "No failed jobs", "A job is retried for about 17 hours before it is listed here.") }}
{% else %}
  {% call ui::table("Failed jobs") %}
    <thead><tr><th>Job</th><th>Last error</th><th>Queued</th><th class="number">Attempts</th><th class="number">Action</th></tr></thead>
    <tbody>
      {% for job in jobs.items %}
      <tr>
        <td>
          <strong>{{ Self::get_field(job, "kind")|words }}</strong>
          <small>{{ Self::get_field(job, "to") }}</small>
          <small>{{ Self::get_field(job, "subject") }}</small>
          {% let invoice_id = Self::get_field(job, "invoice_id") %}
          {% if !invoice_id.is_empty() %}<a href="/staff/invoices/{{ invoice_id }}">Open invoice</a>{% endif %}
        </td>
        <td class="mono">{{ job.last_error.as_deref().unwrap_or_default() }}</td>
        <td class="nowrap">{{ job.created_at|time }}</td>
        <td class="number">{{ job.attempt_count }}</td>
        <td class="number">{{ ui::post_button("/staff/jobs/{}/retry"|format(job.id), "Retry", "small") }}</td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(jobs.next_cursor) }}
{% endblock %}
