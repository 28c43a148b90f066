{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/money/parts.html" as parts %}

{% block subtitle %}
  {% if unapplied_cents > 0 %}{{ unapplied_cents|dollars }} is waiting to be applied, refunded or credited.
  {% else %}Record each check, ACH or wire, then apply it to its invoices.{% endif %}
{% endblock %}
{% block actions %}<a class="button primary" href="/staff/payments/new">{{ ui::icon("add") }} Record a payment</a>{% endblock %}

{% block content %}
<nav class="tabs" aria-label="Filter">
  {{ ui::tab("/staff/payments", "All", !is_unapplied_only) }}
  {{ ui::tab("/staff/payments?unapplied=true", "Unapplied", is_unapplied_only) }}
</nav>
{% call ui::card() %}
{% if payments.items.is_empty() && is_unapplied_only %}
  {{ ui::empty_state("checkmark-circle", "Every payment is applied", "An overpayment, or money for a closed invoice, waits here.") }}
{% else if payments.items.is_empty() %}
  {{ ui::empty_state("cash", "No payments yet", "When a broker or shipper pays, record it here to close its invoices.") }}
{% else %}
  {% call ui::table("Debtor payments") %}
    <thead><tr><th>Debtor</th><th>Received</th><th>Status</th><th class="number">Unapplied</th><th class="number">Amount</th></tr></thead>
    <tbody>
      {% for payment in payments.items %}
      <tr>
        <td>
          <a class="row-link" href="/staff/payments/{{ payment.id }}">{{ payment.debtor_name }}</a>
          <small>{{ payment.method.get_label() }} <span class="mono">{{ payment.reference }}</span></small>
        </td>
        <td class="nowrap">{{ payment.received_on|date }}</td>
        <td>{{ parts::status_badge(payment.get_badge()) }}</td>
        {{ parts::amount_cell(payment.unapplied_cents) }}
        <td class="number"><strong>{{ payment.amount_cents|dollars }}</strong></td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(payments.next_cursor) }}
{% endblock %}
