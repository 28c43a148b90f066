{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/parts.html" as parts %}

{% block subtitle %}Verify new carriers and bank accounts, set terms, and close accounts.{% endblock %}

{% block content %}
<div class="row spread">
  <nav class="tabs" aria-label="Filter">
    {{ ui::tab("/staff/carriers", "Needs action", query.is_default_tab()) }}
    {{ ui::tab("/staff/carriers?tab=all", "All carriers", !query.is_default_tab()) }}
  </nav>
  {{ ui::search("Name, MC, USDOT or e-mail", query.search_text) }}
</div>

{% call ui::card() %}
{% if !carriers.items.is_empty() %}
  {% call ui::table("Carriers") %}
    <thead><tr><th>Carrier</th><th>Owner</th><th>Status</th><th>Bank account</th><th>Joined</th></tr></thead>
    <tbody>
      {% for carrier in carriers.items %}
      <tr>
        <td>
          <a class="row-link" href="/staff/carriers/{{ carrier.id }}">{{ carrier.legal_name }}</a>
          <small>{{ parts::registration_numbers(carrier.mc_number, Some(carrier.dot_number.as_str())) }}</small>
        </td>
        <td>{{ carrier.owner_name.as_deref().unwrap_or_default() }}<small>{{ carrier.owner_email.as_deref().unwrap_or_default() }}</small></td>
        <td>
          <div class="row">
            {{ parts::carrier_status(carrier.status, carrier.is_closed) }}
            {% if carrier.has_duplicate_dot_number %}{{ ui::badge("error", "Duplicate USDOT") }}{% endif %}
            {% if carrier.is_closure_requested && !carrier.is_closed %}{{ ui::badge("warning", "Asked to close") }}{% endif %}
          </div>
        </td>
        <td>
          {% if let Some(status) = carrier.bank_account_status %}{{ parts::bank_account_status(status) }}
          {% else %}<span class="muted">None yet</span>{% endif %}
        </td>
        <td>{{ carrier.created_at|time }}</td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% else if query.is_search() %}
  {{ ui::empty_state("search", "No carrier matches", "Try part of the legal name, an MC or USDOT number, or a user's whole e-mail address.") }}
{% else if query.is_default_tab() %}
  {{ ui::empty_state("checkmark-circle", "No carrier is waiting", "New sign-ups, changed bank accounts and requests to close appear here.") }}
{% else %}
  {{ ui::empty_state("bus", "No carriers yet", "A carrier appears here once its owner finishes onboarding in the app.") }}
{% endif %}
{% endcall %}
{{ ui::pagination(carriers.next_cursor) }}
{% endblock %}
