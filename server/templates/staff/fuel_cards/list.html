{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block subtitle %}Open a row to issue or close a card, set the credit limit or record a repayment.{% endblock %}

{% block actions %}<a class="button" href="/staff/imports">{{ ui::icon("cloud-upload") }}Import a statement</a>{% endblock %}

{% block content %}
{% let is_request_queue = current_tab == "requests" %}
<div class="row spread">
  {% include "staff/fuel_cards/tabs.html" %}
  {% if !is_request_queue %}{{ ui::search("Last four digits or processor id", query) }}{% endif %}
</div>
{% call ui::card() %}
{% if page.items.is_empty() && is_request_queue %}
  {{ ui::empty_state("card", "No cards to issue", "Owners request cards in the app. A card reported lost adds its replacement here.") }}
{% else if page.items.is_empty() && query.is_empty() %}
  {{ ui::empty_state("card", "No cards issued yet", "Cards appear here once you issue them from a request.") }}
{% else if page.items.is_empty() %}
  {{ ui::empty_state("search", "No cards found", "Search by exactly four digits, or open the carrier under Carriers.") }}
{% else %}
{% call ui::table("Fuel cards") %}
  <thead><tr><th>Carrier</th><th>Card</th><th>Status</th><th>Requested</th><th class="number">Balance</th><th class="number">Credit limit</th></tr></thead>
  <tbody>
    {% for card in page.items %}
    {% let (tone, label) = labels::describe_card_status(card.status) %}
    <tr>
      <td>
        <a class="row-link" href="/staff/cards/carriers/{{ card.carrier_id }}"><strong>{{ card.legal_name }}</strong></a>
        {% if card.carrier_status != CarrierStatus::Verified %}<small>Not verified, so it cannot spend</small>{% endif %}
      </td>
      <td>
        {{ labels::describe_holder(card.user_name, card.truck_unit) }}
        {% if let Some(last4) = card.last4 %}<small class="mono">••{{ last4 }}</small>{% endif %}
      </td>
      <td>{{ ui::badge(tone, label) }}</td>
      <td>{{ card.requested_at|time }}</td>
      <td class="number">{{ card.balance_cents|dollars }}</td>
      <td class="number">{{ card.credit_limit_cents|dollars }}</td>
    </tr>
    {% endfor %}
  </tbody>
{% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(page.next_cursor) }}
{% endblock %}
