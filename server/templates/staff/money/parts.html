{# Shared by the money pages. #}
{% import "staff/ui.html" as ui %}

{% macro status_badge(badge) %}{{ ui::badge(badge.0, badge.1) }}{% endmacro %}

{# The Carrier and Invoice cells of a payout's row. #}
{% macro payout_cells(payout) %}
<td>
  <a class="row-link" href="/staff/payouts/{{ payout.id }}">{{ payout.carrier_name }}</a>
  {% if let Some(last4) = payout.account_last4 %}<small>Account ••{{ last4 }}</small>{% endif %}
</td>
<td><span class="mono">{{ payout.invoice_number }}</span><small>{{ payout.get_kind_label() }}</small></td>
{% endmacro %}

{% macro payout_table(label, payouts, window) %}
{% call ui::table(label) %}
  <thead>
    <tr><th>Carrier</th><th>Invoice</th><th>Promised</th><th>Status</th><th class="number">Amount</th></tr>
  </thead>
  <tbody>
    {% for payout in payouts %}
    <tr>
      {{ payout_cells(payout) }}
      <td class="nowrap">{{ payout.payment_date|date }}</td>
      <td>
        {% let (tone, status) = payout.get_advice_badge(window) %}
        {{ ui::badge(tone, status) }}
        <small>{{ payout.describe_status() }}</small>
      </td>
      <td class="number"><strong>{{ payout.amount_cents|dollars }}</strong></td>
    </tr>
    {% endfor %}
  </tbody>
{% endcall %}
{% endmacro %}

{% macro invoice_cell(receivable) %}
<td>
  <a class="mono" href="/staff/invoices/{{ receivable.invoice_id }}">{{ receivable.invoice_number }}</a>
  <small>Load {{ receivable.load_ref }}</small>
</td>
{% endmacro %}

{% macro aging_stats(totals) %}
<div class="aging">
  {{ ui::stat("Outstanding", totals.get_total_cents()|dollars, "", "hero") }}
  <dl class="card">
    {% for (label, amount_cents, percent) in totals.list_shares() %}
      <dt>{{ label }}</dt>
      <dd><svg {% if loop.last %}class="late"{% endif %} role="img" aria-label="{{ percent }}% of the total"><rect width="{{ percent }}%" height="10" rx="5"/></svg></dd>
      <dd class="number"><strong>{{ amount_cents|dollars }}</strong></dd>
    {% endfor %}
  </dl>
</div>
{% endmacro %}

{# A table cell in which zero is a dash, so that the amounts stand out. #}
{% macro amount_cell(amount_cents) %}
<td class="number">{% if amount_cents.is_positive() %}{{ amount_cents|dollars }}{% else %}<span class="muted">–</span>{% endif %}</td>
{% endmacro %}
