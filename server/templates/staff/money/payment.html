{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/money/parts.html" as parts %}

{% block back %}{{ ui::back_link("/staff/payments", "Debtor payments") }}{% endblock %}
{% block status %}{{ parts::status_badge(payment.get_badge()) }}{% endblock %}
{% block subtitle %}From <a href="/staff/aging/{{ payment.debtor_id }}">{{ payment.debtor_name }}</a>, received {{ payment.received_on|date }}{% endblock %}

{% block actions %}
{% if payment.reversal_reason.is_none() %}
  {% call(form) ui::dialog("/staff/payments/{}/reverse"|format(payment.id), "Reverse", "Reverse this payment?", "Reverse payment", "danger") %}
    <p>Use this when it bounced or was entered wrongly. Its invoices reopen and its recoveries are undone. A release or credit that has not left is cancelled, one that has becomes a charge to the carrier, and a refund is written off.</p>
    {{ ui::field(form, "reason", "Reason") }}
  {% endcall %}
{% endif %}
{% if payment.unapplied_cents > 0 %}
  {% call(form) ui::dialog("/staff/payments/{}/refund"|format(payment.id), "Refund debtor", "Record a refund", "Record refund") %}
    <p>Do this after the money has gone back to {{ payment.debtor_name }}.</p>
    <input type="hidden" name="unappliedCents" value="{{ payment.unapplied_cents }}">
    {{ ui::field(form, "amount", "Amount", payment.unapplied_cents|dollars) }}
    {{ ui::field(form, "reference", "Refund's check number or reference") }}
  {% endcall %}
  {% if !credit_options.is_empty() %}
    {% call(form) ui::dialog("/staff/payments/{}/credit"|format(payment.id), "Credit carrier", "Credit a carrier", "Credit") %}
      <p>The money settles the carrier's open charges first, and the rest becomes a payout.</p>
      <input type="hidden" name="unappliedCents" value="{{ payment.unapplied_cents }}">
      {{ ui::select(form, "invoiceId", "Carrier and closed invoice", credit_options) }}
      {{ ui::field(form, "amount", "Amount", payment.unapplied_cents|dollars) }}
    {% endcall %}
  {% endif %}
{% endif %}
{% endblock %}

{% block content %}
{% if let Some(reason) = payment.reversal_reason %}
  {% call ui::banner("error") %}<strong>Reversed: {{ reason }}</strong><br>None of the amounts below stands.{% endcall %}
{% endif %}
<div class="grid">
  {% if payment.reversal_reason.is_some() %}{{ ui::stat("Reversed payment", payment.amount_cents|dollars) }}
  {% else %}{{ ui::stat("Payment", payment.amount_cents|dollars, "", "hero") }}{% endif %}
  {{ ui::stat("Unapplied", payment.unapplied_cents|dollars) }}
</div>

{% if payment.unapplied_cents > 0 %}
  {% include "staff/money/payment_apply.html" %}
  {% if !recoverable.is_empty() %}{% include "staff/money/payment_recover.html" %}{% endif %}
{% endif %}

{% if !allocations.is_empty() %}
  {% call ui::card("Where it went") %}
    {% call ui::table("Allocations") %}
      <thead><tr><th>Use</th><th>Carrier</th><th>Time</th><th class="number">Amount</th></tr></thead>
      <tbody>
        {% for allocation in allocations %}
        <tr>
          <td>
            {{ allocation.kind.get_label() }}
            {% if let Some(invoice_id) = allocation.invoice_id %}
              <a class="mono" href="/staff/invoices/{{ invoice_id }}">{{ allocation.invoice_number.as_deref().unwrap_or_default() }}</a>
            {% else %}
              <span class="mono">{{ allocation.refund_reference.as_deref().unwrap_or_default() }}</span>
            {% endif %}
            {% if allocation.kind == AllocationKind::Recovery %}
              <small>{{ allocation.write_off_cents|dollars }} to the write-off, {{ (allocation.amount_cents - allocation.write_off_cents)|dollars }} to the carrier</small>
            {% endif %}
          </td>
          <td>{{ allocation.carrier_name.as_deref().unwrap_or("–") }}</td>
          <td class="nowrap">{{ allocation.created_at|time }}</td>
          <td class="number"><strong>{{ allocation.amount_cents|dollars }}</strong></td>
        </tr>
        {% endfor %}
      </tbody>
    {% endcall %}
  {% endcall %}
{% endif %}
{% endblock %}
