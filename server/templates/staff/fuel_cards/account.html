{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block back %}{{ ui::back_link("/staff/cards", "Fuel cards") }}{% endblock %}

{% block subtitle %}Fuel account · <a href="/staff/carriers/{{ carrier.id }}">Carrier details</a>{% endblock %}

{% block actions %}
{% call(form) ui::dialog("/staff/cards/carriers/{}/credit-limit"|format(carrier.id), "Set credit limit", "Set the credit limit", "Save limit") %}
  <p>The balance and the holds of all of this carrier's cards count against it.</p>
  {% let limit_text = account.credit_limit_cents|dollars %}
  {{ ui::field(form, "creditLimit", "Credit limit", limit_text) }}
{% endcall %}
{% if account.balance_cents > 0 %}
{% call(form) ui::dialog("/staff/cards/carriers/{}/repayments"|format(carrier.id), "Record repayment", "Record a repayment", "Record repayment", "primary") %}
  <p>Record money that has reached the bank. The balance is {{ account.balance_cents|dollars }}.</p>
  {{ ui::field(form, "amount", "Amount") }}
  {{ ui::field(form, "reference", "Reference", hint = "The check number, or the bank's reference.") }}
{% endcall %}
{% endif %}
{% endblock %}

{% block content %}
{% if carrier.status != CarrierStatus::Verified %}
  {% call ui::banner("warning") %}This carrier is not verified, so every purchase is declined.{% endcall %}
{% else if account.credit_limit_cents == 0 %}
  {% call ui::banner("warning") %}This carrier has no credit limit, so every purchase is declined.{% endcall %}
{% endif %}

<div class="grid">
  {{ ui::stat("Balance", account.balance_cents|dollars, "Owed by the carrier", "hero") }}
  {{ ui::stat("Holds", account.held_cents|dollars, "Approved, not yet settled") }}
  {{ ui::stat("Available", account.available_cents|dollars, "Across all cards") }}
  {{ ui::stat("Credit limit", account.credit_limit_cents|dollars, "Set by staff") }}
</div>

{% call ui::card("Cards") %}
{% if cards.is_empty() %}
  {{ ui::empty_state("card", "No cards", "The owner requests a card in the app.") }}
{% else %}
{% call ui::table("Cards") %}
  <thead><tr><th>Card</th><th>Status</th><th>Products</th><th class="number">Daily limit</th><th class="number">Actions</th></tr></thead>
  <tbody>
    {% for card in cards %}
    {% let (tone, label) = labels::describe_card_status(card.status) %}
    <tr>
      <td>
        <strong>{{ labels::describe_holder(card.assigned_user_name, card.truck_unit) }}</strong>
        {% if let Some(last4) = card.last4 %}<small class="mono">••{{ last4 }}</small>{% endif %}
      </td>
      <td>{{ ui::badge(tone, label) }}{% if card.is_lost %}<small>Reported lost</small>{% endif %}</td>
      <td>{{ labels::describe_products(card.allowed_products) }}</td>
      <td class="number">{{ card.daily_limit_cents|dollars }}<small>{{ card.spent_today_cents|dollars }} used today</small></td>
      <td class="number">
        {% if card.status == CardStatus::Requested %}
          {% call(form) ui::dialog("/staff/cards/{}/issue"|format(card.id), "Issue", "Issue this card", "Activate card", "primary small") %}
            <p>Order the card from the processor first. Never enter its full number here.</p>
            {{ ui::field(form, "processorCardId", "Processor's card id") }}
            {{ ui::field(form, "last4", "Last four digits") }}
          {% endcall %}
        {% endif %}
        {% if card.status != CardStatus::Closed %}
          {% call(form) ui::dialog("/staff/cards/{}/close"|format(card.id), "Close", "Close this card?", "Close card", "danger small") %}
            <p>It cannot be opened again. Purchases already made on it still settle.</p>
            {{ ui::field(form, "reason", "Reason", hint = "The owner gets this by e-mail.") }}
          {% endcall %}
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
{% endcall %}
{% endif %}
{% endcall %}

{% if !transactions.items.is_empty() %}
{% call ui::card("Transactions") %}
{% call ui::table("Transactions") %}
  <thead><tr><th>Station</th><th>Time</th><th>Card</th><th>Invoice</th><th>Status</th><th class="number">Amount</th></tr></thead>
  <tbody>
    {% for transaction in transactions.items %}
    {% let (tone, label) = labels::describe_transaction_status(transaction) %}
    <tr>
      <td><strong>{{ transaction.station_name }}</strong><small>{{ labels::describe_location(transaction.city, transaction.state) }}</small></td>
      <td>{{ transaction.at|time }}</td>
      <td class="mono">{{ transaction.card_last4 }}</td>
      <td class="mono">{% if let Some(number) = transaction.invoice_number %}{{ number }}{% else %}<span class="muted">–</span>{% endif %}</td>
      <td>{{ ui::badge(tone, label) }}</td>
      <td class="number">{% if let Some(cents) = labels::get_shown_cents(transaction) %}{{ cents|dollars }}{% else %}Open amount{% endif %}</td>
    </tr>
    {% endfor %}
  </tbody>
{% endcall %}
{% endcall %}
{{ ui::pagination(transactions.next_cursor) }}
{% endif %}

{% if !repayments.is_empty() %}
{% call ui::card("Latest repayments recorded by staff") %}
{% call ui::table("Repayments") %}
  <thead><tr><th>Reference</th><th>Recorded</th><th class="number">Amount</th><th class="number">Actions</th></tr></thead>
  <tbody>
    {% for repayment in repayments %}
    <tr>
      <td class="mono">{{ repayment.reference }}</td>
      <td>{{ repayment.recorded_at|time }}</td>
      <td class="number">{{ repayment.amount_cents|dollars }}</td>
      <td class="number">
        {% if repayment.is_reversed %}{{ ui::badge("neutral", "Reversed") }}{% else %}
          {% call(_form) ui::dialog("/staff/cards/carriers/{}/repayments/{}/reverse"|format(carrier.id, repayment.id), "Reverse", "Reverse this repayment?", "Reverse repayment", "danger small") %}
            <p>For a payment that bounced or was recorded by mistake. The carrier owes {{ repayment.amount_cents|dollars }} again.</p>
          {% endcall %}
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
{% endcall %}
{% endcall %}
{% endif %}
{% endblock %}
