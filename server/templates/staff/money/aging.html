{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/money/parts.html" as parts %}

{% block subtitle %}What debtors owe on approved invoices, by days since the invoice date.{% endblock %}
{% block actions %}<a class="button primary" href="/staff/payments/new">{{ ui::icon("add") }} Record a payment</a>{% endblock %}

{% block content %}
{{ parts::aging_stats(totals) }}
{% call ui::card() %}
{% if debtors.items.is_empty() %}
  {{ ui::empty_state("hourglass", "Nothing is outstanding", "An invoice is listed from its approval until the debtor pays it.") }}
{% else %}
  {% call ui::table("Aging by debtor") %}
    <thead>
      <tr><th>Debtor</th>{% for label in self::AGING_BUCKET_LABELS %}<th class="number">{{ label }}</th>{% endfor %}<th class="number">Total</th></tr>
    </thead>
    <tbody>
      {% for debtor in debtors.items %}
      <tr>
        <td>
          <a class="row-link" href="/staff/aging/{{ debtor.debtor_id }}">{{ debtor.debtor_name }}</a>
          <small>{{ debtor.invoice_count|thousands }} invoice{{ debtor.invoice_count|pluralize }}</small>
        </td>
        {% for amount_cents in debtor.buckets.0 %}{{ parts::amount_cell(amount_cents) }}{% endfor %}
        <td class="number"><strong>{{ debtor.buckets.get_total_cents()|dollars }}</strong></td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(debtors.next_cursor) }}
{% endblock %}
