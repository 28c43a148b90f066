{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block back %}{{ ui::back_link("/staff/payments", "Debtor payments") }}{% endblock %}
{% block subtitle %}{% if debtor.is_some() %}Enter the whole payment. You split it across invoices next.{% else %}Find the broker or shipper that sent it.{% endif %}{% endblock %}

{% block content %}
{% if let Some(debtor) = debtor %}
  <div class="columns">
    {% call ui::card("From {}"|format(debtor.name)) %}
      {% call(form) ui::form("/staff/payments") %}
        <input type="hidden" name="debtorId" value="{{ debtor.id }}">
        <div class="fields">
          {{ ui::field(form, "amount", "Amount") }}
          {{ ui::field(form, "receivedOn", "Received on", today, "date") }}
        </div>
        <div class="fields">
          {{ ui::select(form, "method", "Method", [("check", "Check"), ("ach", "ACH"), ("wire", "Wire")]) }}
          {{ ui::field(form, "reference", "Check number or reference") }}
        </div>
        <div class="row end">
          <a class="button quiet" href="/staff/payments/new">Choose another debtor</a>
          <button class="button primary">Record payment</button>
        </div>
      {% endcall %}
    {% endcall %}
  </div>
{% else %}
  {{ ui::search("Name, MC or USDOT number", query) }}
  {% call ui::card() %}
  {% if query.is_empty() %}
    {{ ui::empty_state("search", "Who paid?", "Search by the name on the check or remittance advice.") }}
  {% else if matches.is_empty() %}
    {{ ui::empty_state("search", "No debtor found", "Try fewer letters, or the MC number.") }}
  {% else %}
    {% call ui::table("Debtors") %}
      <thead><tr><th>Debtor</th><th>MC number</th><th>Billing e-mail</th></tr></thead>
      <tbody>
        {% for candidate in matches %}
        <tr>
          <td><a class="row-link" href="/staff/payments/new?debtor={{ candidate.id }}">{{ candidate.name }}</a></td>
          <td class="mono">{{ candidate.mc_number.as_deref().unwrap_or("–") }}</td>
          <td>{{ candidate.billing_email.as_deref().unwrap_or("–") }}</td>
        </tr>
        {% endfor %}
      </tbody>
    {% endcall %}
  {% endif %}
  {% endcall %}
{% endif %}
{% endblock %}
