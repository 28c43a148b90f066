{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block back %}{{ ui::back_link("/staff/carriers/{}"|format(carrier.id), carrier.legal_name) }}{% endblock %}
{% block subtitle %}They come off the carrier's next advances, oldest first.{% endblock %}

{% block actions %}
{% if total_cents > 0 %}
  {% call(form) ui::dialog("/staff/carriers/{}/charges/repayments"|format(carrier.id), "Record a repayment", "Record a repayment", "Record repayment", "primary") %}
    <p>Use this when the carrier sends the money itself.</p>
    {{ ui::field(form, "amount", "Amount", total_cents|dollars) }}
    {{ ui::field(form, "reference", "Check number or reference") }}
  {% endcall %}
{% endif %}
{% endblock %}

{% block content %}
{% call ui::card() %}
{% if charges.is_empty() %}
  {{ ui::empty_state("checkmark-circle", "No open charges", "A short pay or a bounced payment can be charged to the carrier.") }}
{% else %}
  {% call ui::table("Open charges") %}
    <thead><tr><th>Invoice</th><th>Reason</th><th class="number">Outstanding</th></tr></thead>
    <tbody>
      {% for charge in charges %}
      <tr>
        <td><a class="mono" href="/staff/invoices/{{ charge.invoice_id }}">{{ charge.invoice_number }}</a></td>
        <td>{{ charge.reason.get_label() }}</td>
        <td class="number">{{ charge.outstanding_cents|dollars }}</td>
      </tr>
      {% endfor %}
    </tbody>
    <tfoot><tr><td colspan="2">Total</td><td class="number">{{ total_cents|dollars }}</td></tr></tfoot>
  {% endcall %}
{% endif %}
{% endcall %}
{% endblock %}
