{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/parts.html" as parts %}

{% block subtitle %}Nearest cut-off first. An invoice approved before 2 pm carrier time is paid that day.{% endblock %}

{% block actions %}
{% if let Some(first_row) = rows.items.first() %}
  <a class="button primary" href="/staff/invoices/{{ first_row.id }}">Start with the first {{ ui::icon("arrow-forward") }}</a>
{% endif %}
{% endblock %}

{% block content %}
{% if let Some(next_cutoff) = self.find_next_cutoff() %}
<div class="grid">
  {{ ui::stat("Next cut-off in", shell.get_time_until(next_cutoff)|duration, next_cutoff|time, "hero") }}
  {{ ui::stat("Waiting", self.count_invoices()|thousands, "{} can still be paid today"|format(self.count_invoices_due_today())) }}
  {{ ui::stat("Invoiced amount", self.sum_amount_cents()|dollars, "Before fees and reserves") }}
</div>
{% endif %}

{% call ui::card() %}
{% if rows.items.is_empty() %}
  {{ ui::empty_state("checkmark-circle", "The queue is clear", "Invoices appear here as soon as carriers submit them.") }}
{% else %}
  {% call ui::table("Invoices to review") %}
    <thead><tr><th>Cut-off in</th><th>Carrier</th><th>Debtor</th><th>Status</th><th class="number">Amount</th></tr></thead>
    <tbody>
      {% for row in rows.items %}
      {% let time_left = shell.get_time_until(row.closes_at) %}
      <tr>
        <td class="nowrap">
          {% if time_left.as_hours() < 1 %}{{ ui::badge("error", time_left|duration) }}
          {% else %}<strong>{{ time_left|duration }}</strong>{% endif %}
          <small>{% if row.is_today %}Pays today{% else %}Next banking day{% endif %}</small>
        </td>
        <td>
          <a class="row-link" href="/staff/invoices/{{ row.id }}">{{ row.carrier_name }}</a>
          <small><span class="mono">{{ row.number }}</span> · waiting {{ shell.get_time_since(row.submitted_at)|duration }}</small>
        </td>
        <td>
          <div class="media">
            {{ parts::grade(row.credit_grade) }}
            <div>{{ row.debtor_name }}<small>Load <span class="mono">{{ row.load_ref }}</span></small></div>
          </div>
        </td>
        <td>
          <div class="row">
            {{ parts::invoice_status(row.status) }}
            {% let flag_count = self.count_flags(row) %}
            {% if flag_count > 0 %}<span class="badge error">{{ flag_count }} flag{{ flag_count|pluralize }}</span>{% endif %}
          </div>
        </td>
        <td class="number"><strong>{{ row.amount_cents|dollars }}</strong></td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(rows.next_cursor) }}
{% endblock %}
