{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/imports/parts.html" as parts %}
{% import "staff/money/parts.html" as money %}

{% block subtitle %}A return that matches a payout fails it at once. The rest, and notifications of change, wait here.{% endblock %}

{% block actions %}
<button type="button" class="button primary" data-opens="upload-{{ ImportKind::AchReturns }}">{{ ui::icon("cloud-upload") }} Import a return file</button>
{{ parts::upload_dialog(ImportKind::AchReturns, "The NACHA file from the bank. Importing it twice changes nothing.") }}
{% endblock %}

{% block content %}
<nav class="tabs" aria-label="Filter">
  {{ ui::tab("/staff/returns", "To review", !is_resolved) }}
  {{ ui::tab("/staff/returns?resolved=true", "Handled", is_resolved) }}
</nav>
{% call ui::card() %}
{% if notices.items.is_empty() && is_resolved %}
  {{ ui::empty_state("swap-horizontal", "No returns yet", "Import the bank's return file each banking day.") }}
{% else if notices.items.is_empty() %}
  {{ ui::empty_state("checkmark-circle", "Nothing to review", "Returns that match no payout and notifications of change appear here.") }}
{% else %}
  {% call ui::table("Returns and notifications of change") %}
    <thead>
      <tr><th>Receiver</th><th>From the bank</th><th>Result</th><th class="number">Amount</th>{% if !is_resolved %}<th class="number">Action</th>{% endif %}</tr>
    </thead>
    <tbody>
      {% for notice in notices.items %}
      <tr>
        <td>
          {% if let Some(payout_id) = notice.payout_id %}<a href="/staff/payouts/{{ payout_id }}">{{ notice.receiver_name }}</a>
          {% else %}<strong>{{ notice.receiver_name }}</strong>{% endif %}
          <small>Trace <span class="mono">{{ notice.original_trace_number }}</span></small>
        </td>
        <td>{{ notice.describe_code() }}<small>{{ notice.created_at|time }}</small></td>
        <td>
          {{ notice.outcome.get_description() }}
          {% if let Some(data) = notice.masked_corrected_data %}<small>Correct to <span class="mono">{{ data }}</span></small>{% endif %}
          {% if let Some(resolution) = notice.resolution %}<small>Resolved: {{ resolution }}</small>{% endif %}
        </td>
        {{ money::amount_cell(notice.amount_cents) }}
        {% if !is_resolved %}
        <td class="number">
          {% call(form) ui::dialog("/staff/returns/{}/resolve"|format(notice.id), "Resolve", "Resolve this notice", "Save", "small") %}
            <p>
              {{ notice.get_advice() }}
              Resolving moves no money.
            </p>
            {{ ui::field(form, "resolution", "What you did") }}
          {% endcall %}
        </td>
        {% endif %}
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(notices.next_cursor) }}
{% endblock %}
