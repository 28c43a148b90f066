{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/parts.html" as parts %}
{% import "staff/debtors/parts.html" as debtor_parts %}

{% block subtitle %}The brokers and shippers that owe on invoices.{% endblock %}

{% block actions %}
{% call(form) ui::dialog("/staff/debtors", "Add debtor", "Add a debtor", "Save debtor", "primary") %}
  {{ debtor_parts::identity_fields(form) }}
{% endcall %}
{% endblock %}

{% block content %}
<div class="row spread">
  <nav class="tabs" aria-label="Filter">
    {{ ui::tab("/staff/debtors", "To review", query.is_default_tab()) }}
    {{ ui::tab("/staff/debtors?tab=all", "All debtors", !query.is_default_tab()) }}
  </nav>
  {{ ui::search("Name, MC or USDOT", query.search_text) }}
</div>

{% call ui::card() %}
{% if !debtors.items.is_empty() %}
  {% call ui::table("Debtors") %}
    <thead><tr><th>Debtor</th><th>Location</th><th>Factoring</th><th>Billing address</th><th class="number">Days to pay</th></tr></thead>
    <tbody>
      {% for debtor in debtors.items %}
      <tr>
        <td>{{ debtor_parts::name_cell(debtor, "row-link") }}</td>
        <td>{{ debtor_parts::location(debtor) }}</td>
        <td>{{ debtor_parts::status(debtor) }}</td>
        <td>{{ debtor_parts::billing_status(debtor) }}</td>
        <td class="number">{% if let Some(day_count) = debtor.avg_days_to_pay %}{{ day_count }}{% else %}<span class="muted">Unknown</span>{% endif %}</td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% else if query.is_search() %}
  {{ ui::empty_state("search", "No debtor matches", "Try the start of the name, or an MC or USDOT number.") }}
{% else if query.is_default_tab() %}
  {{ ui::empty_state("checkmark-circle", "No debtor to review", "A debtor that a carrier adds stays private to that carrier until it is reviewed here.") }}
{% else %}
  {{ ui::empty_state("business", "No debtors yet", "Import the credit file, or add a debtor.") }}
{% endif %}
{% endcall %}
{{ ui::pagination(debtors.next_cursor) }}
{% endblock %}
