{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/money/parts.html" as parts %}

{% block subtitle %}
  {% if window.is_same_day() %}Same-day ACH is open until {{ same_day_deadline.strftime("%-I:%M %P") }} ET.
  {% else %}Same-day ACH is closed. A file made now settles on {{ window.effective_date|date }}.{% endif %}
{% endblock %}

{% block actions %}
{% if totals.due_count > 0 %}
  {% call(form) ui::dialog("/staff/ach-files", "Create ACH file", "Create an ACH file", "Create file", "primary") %}
    <p>The file takes the payouts that are due by its effective date, <strong>{{ window.effective_date|date }}</strong>, and not held. After that they can leave no other way, unless you void the file.</p>
    {% if totals.wire_count > 0 %}
      {{ ui::checkbox(form, "includesWirePayouts", "Include the payouts marked for wire or instant payment. They will miss their promised date.") }}
    {% endif %}
  {% endcall %}
{% endif %}
{% endblock %}

{% block content %}
{% if totals.wire_count > 0 %}
  {% call ui::banner("warning") %}
    <strong>ACH is too late for {{ totals.wire_count|thousands }} payout{{ totals.wire_count|pluralize }}.</strong>
    Open each one and start a wire or instant payment.
  {% endcall %}
{% endif %}
{% if totals.overdue_count > 0 %}
  {% call ui::banner("error") %}
    <strong>The promised date has passed for {{ totals.overdue_count|thousands }} payout{{ totals.overdue_count|pluralize }}.</strong>
    The next ACH file takes each one.
  {% endcall %}
{% endif %}

<div class="grid">
  {{ ui::stat("Ready to send", totals.due_cents|dollars, "{} payout{} · {} scheduled later"|format(totals.due_count, totals.due_count|pluralize, totals.scheduled_count), "hero") }}
  {{ ui::stat("Held", totals.held_cents|dollars, "{} waiting for verification"|format(totals.held_count)) }}
  {{ ui::stat("Returned", totals.returned_cents|dollars, "{} waiting for a replacement"|format(totals.returned_count)) }}
</div>

{% if !started_transfers.is_empty() %}
  <section class="card" id="started">
    <h2>Started wires and instant payments</h2>
    {% call ui::table("Started wires and instant payments") %}
      <thead><tr><th>Carrier</th><th>Invoice</th><th>Started</th><th>Status</th><th class="number">Amount</th></tr></thead>
      <tbody>
        {% for transfer in started_transfers %}
        <tr>
          {{ parts::payout_cells(transfer.payout) }}
          <td class="nowrap">
            {{ shell.get_time_since(transfer.started_at)|duration }} ago
            {% if let Some(name) = transfer.staff_name %}<small>by {{ name }}</small>{% endif %}
          </td>
          <td>
            {% if transfer.is_stale %}{{ ui::badge("error", "Reference overdue") }}{% else %}{{ parts::status_badge(transfer.payout.get_badge()) }}{% endif %}
            <small>{{ transfer.payout.describe_status() }}</small>
          </td>
          <td class="number"><strong>{{ transfer.payout.amount_cents|dollars }}</strong></td>
        </tr>
        {% endfor %}
      </tbody>
    {% endcall %}
  </section>
{% endif %}

<nav class="tabs" aria-label="Filter">
  {{ ui::tab("/staff/payouts", "Due", filter == PayoutFilter::Due) }}
  {{ ui::tab("/staff/payouts?filter=held", "Held", filter == PayoutFilter::Held) }}
  {{ ui::tab("/staff/payouts?filter=returned", "Returned", filter == PayoutFilter::Returned) }}
  {{ ui::tab("/staff/payouts?filter=all", "All", filter == PayoutFilter::All) }}
</nav>

{% call ui::card() %}
{% if payouts.items.is_empty() %}
  {% match filter %}
    {% when PayoutFilter::Held %}
      {{ ui::empty_state("shield-checkmark", "Nothing is held", "A payout is held while its carrier is suspended or its bank account is not verified.") }}
    {% when PayoutFilter::Returned %}
      {{ ui::empty_state("checkmark-circle", "No returned payouts", "A payout that the bank sends back stays here until it is replaced or closed.") }}
    {% when _ %}
      {{ ui::empty_state("wallet", "No payouts to send", "Approving an invoice creates its advance, and a debtor's payment releases the reserve.") }}
  {% endmatch %}
{% else %}
  {{ parts::payout_table("Payouts", payouts.items, window) }}
{% endif %}
{% endcall %}
{{ ui::pagination(payouts.next_cursor) }}
{% endblock %}
