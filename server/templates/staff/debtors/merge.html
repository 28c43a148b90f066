{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/parts.html" as parts %}
{% import "staff/debtors/parts.html" as debtor_parts %}

{% block back %}{{ ui::back_link("/staff/debtors/{}"|format(debtor.id), debtor.name) }}{% endblock %}

{% block subtitle %}
{{ parts::registration_numbers(debtor.mc_number, debtor.dot_number) }} · Choose the debtor that it duplicates. That one is kept.
{% endblock %}

{% block content %}
{{ ui::search("Name, MC or USDOT", search_text) }}
{% call ui::card() %}
{% if targets.is_empty() %}
  {{ ui::empty_state("git-merge", "No similar debtor", "Search by another spelling or by number. Only reviewed debtors can be kept.") }}
{% else %}
  {% call ui::table("Debtors to merge into") %}
    <thead><tr><th>Debtor</th><th>Location</th><th>Factoring</th><th class="number">Action</th></tr></thead>
    <tbody>
      {% for target in targets %}
      <tr>
        <td>{{ debtor_parts::name_cell(target, "") }}</td>
        <td>{{ debtor_parts::location(target) }}</td>
        <td>{{ debtor_parts::status(target) }}</td>
        <td class="number">
          {% call(_form) ui::dialog("/staff/debtors/{}/merge/{}"|format(debtor.id, target.id), "Merge into this", "Merge into {}?"|format(target.name), "Merge debtors", "small") %}
            <p>The invoices, payments and credit checks of {{ debtor.name }} move to {{ target.name }}, which keeps its own grade, approval and billing address. This cannot be undone.</p>
          {% endcall %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{% endblock %}
