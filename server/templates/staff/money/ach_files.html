{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/money/parts.html" as parts %}

{% block subtitle %}Upload each file to the bank once, then mark it settled. Void one only if the bank did not take it.{% endblock %}
{% block actions %}<a class="button" href="/staff/payouts">Payouts due {{ ui::icon("arrow-forward") }}</a>{% endblock %}

{% block content %}
{% call ui::card() %}
{% if files.items.is_empty() %}
  {{ ui::empty_state("document-text", "No ACH files yet", "Create one from the Payouts page when payouts are due.") }}
{% else %}
  {% call ui::table("ACH files") %}
    <thead><tr><th>File</th><th>Effective</th><th>Status</th><th class="number">Payouts</th><th class="number">Total</th></tr></thead>
    <tbody>
      {% for file in files.items %}
      <tr>
        <td><a class="row-link mono" href="/staff/ach-files/{{ file.id }}">{{ file.format_name() }}</a><small>{{ file.created_at|time }}</small></td>
        <td class="nowrap">{{ file.effective_date|date }}</td>
        <td>{{ parts::status_badge(file.get_badge()) }}</td>
        <td class="number">{{ file.entry_count }}</td>
        <td class="number"><strong>{{ file.total_cents|dollars }}</strong></td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(files.next_cursor) }}
{% endblock %}
