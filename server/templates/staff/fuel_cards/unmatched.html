{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block subtitle %}A statement shows only four digits of a card. No carrier is billed for these purchases until you choose the card.{% endblock %}

{% block content %}
{% let current_tab = "unmatched" %}
{% include "staff/fuel_cards/tabs.html" %}

{% for queued in page.items %}
{% let entry = queued.entry %}
{% let entry_candidates = self.list_candidates(queued.id) %}
{% call ui::card() %}
  <div class="row spread">
    <div>
      <strong>{{ entry.total_cents|dollars }} at {{ entry.merchant.name }}</strong>
      <span class="muted">{{ labels::describe_location(entry.merchant.city, entry.merchant.state) }}</span>
      <p class="muted">
        Card <span class="mono">{{ entry.last4 }}</span> · {{ labels::describe_holder(entry.driver_name, entry.truck_unit) }} ·
        {{ entry.invoice.date|date }} · Invoice <span class="mono">{{ entry.invoice.number }}</span> · {{ queued.file_name }}
      </p>
    </div>
    {% call(form) ui::dialog("/staff/cards/unmatched/{}/dismiss"|format(queued.id), "Dismiss", "Dismiss this purchase?", "Dismiss purchase", "danger small") %}
      <p>No carrier is billed, and importing the statement again does not bring it back.</p>
      {{ ui::field(form, "reason", "Reason") }}
    {% endcall %}
  </div>
  {% if entry_candidates.is_empty() %}
    {% call ui::banner("warning") %}No card ends in {{ entry.last4 }}. Once you issue one that does, it appears here.{% endcall %}
  {% else %}
  {% call ui::table("Cards with these digits") %}
    <thead><tr><th>Carrier</th><th>Card</th><th>Status</th><th class="number">Actions</th></tr></thead>
    <tbody>
      {% for candidate in entry_candidates %}
      {% let (tone, label) = labels::describe_card_status(candidate.status) %}
      <tr>
        <td>
          <a href="/staff/cards/carriers/{{ candidate.carrier_id }}">{{ candidate.legal_name }}</a>
          {% if candidate.has_invoice %}<small>This card has a transaction with the same date and invoice number</small>{% endif %}
        </td>
        <td>{{ labels::describe_holder(candidate.user_name, candidate.truck_unit) }}</td>
        <td>{{ ui::badge(tone, label) }}</td>
        <td class="number">
          {% call(_form) ui::dialog("/staff/cards/unmatched/{}/assign/{}"|format(queued.id, candidate.card_id), "Choose this card", "Put the purchase on this card?", "Put on this card", "small") %}
            <p>{{ entry.total_cents|dollars }} goes on the balance of {{ candidate.legal_name }}, unless the card already has this purchase.</p>
          {% endcall %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
  {% endif %}
{% endcall %}
{% else %}
{% call ui::card() %}
  {{ ui::empty_state("checkmark-done", "Every purchase has its card", "A statement row whose digits fit several cards, or none, waits here.") }}
{% endcall %}
{% endfor %}
{{ ui::pagination(page.next_cursor) }}
{% endblock %}
