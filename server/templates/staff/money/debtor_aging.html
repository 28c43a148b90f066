{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/money/parts.html" as parts %}

{% block back %}{{ ui::back_link("/staff/aging", "Aging") }}{% endblock %}
{% block subtitle %}Open invoices, oldest first. <a href="/staff/debtors/{{ debtor_id }}">Credit and billing details</a>{% endblock %}
{% block actions %}<a class="button primary" href="/staff/payments/new?debtor={{ debtor_id }}">{{ ui::icon("add") }} Record a payment</a>{% endblock %}

{% block content %}
{{ parts::aging_stats(totals) }}
{% call ui::card() %}
{% if receivables.items.is_empty() %}
  {{ ui::empty_state("checkmark-circle", "This debtor owes nothing", "Every approved invoice is paid or closed.") }}
{% else %}
  {% call ui::table("Open invoices") %}
    <thead>
      <tr><th>Invoice</th><th>Carrier</th><th>Age</th><th class="number">Paid</th><th class="number">Outstanding</th><th class="number">Action</th></tr>
    </thead>
    <tbody>
      {% for receivable in receivables.items %}
      {% let age_days = self.get_age_days(receivable) %}
      <tr>
        {{ parts::invoice_cell(receivable) }}
        <td>{{ receivable.carrier_name }}</td>
        <td class="nowrap">{{ age_days }} day{{ age_days|pluralize }}<small>{{ receivable.invoice_date|date }}</small></td>
        {{ parts::amount_cell(receivable.paid_cents) }}
        <td class="number"><strong>{{ receivable.outstanding_cents|dollars }}</strong></td>
        <td class="number">
          {% call(form) ui::dialog("/staff/invoices/{}/close-short"|format(receivable.invoice_id), "Close short", "Close {} short?"|format(receivable.invoice_number), "Close invoice", "small") %}
            <input type="hidden" name="shortfallCents" value="{{ receivable.outstanding_cents }}">
            <dl class="facts">
              {{ ui::fact("The debtor will not pay", receivable.outstanding_cents|dollars) }}
              {{ ui::fact("Taken from the reserve release", receivable.get_covered_cents()|dollars) }}
              {{ ui::fact("Remainder", receivable.get_uncovered_cents()|dollars, "total") }}
            </dl>
            {% if receivable.get_uncovered_cents() > 0 %}
              {{ ui::select(form, "disposition", "Who bears the remainder", [("", "Choose"), ("charge", "Charge it to the carrier's next advance"), ("write_off", "Write it off")]) }}
            {% else %}
              <input type="hidden" name="disposition" value="write_off">
            {% endif %}
          {% endcall %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(receivables.next_cursor) }}
{% endblock %}
