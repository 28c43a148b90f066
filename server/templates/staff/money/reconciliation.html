{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/money/parts.html" as parts %}

{% block subtitle %}Every night, the ledger is checked against each invoice, payout, debtor payment and fuel card.{% endblock %}
{% block actions %}{{ ui::post_button("/staff/reconciliation", "Check now", "primary") }}{% endblock %}

{% block content %}
{% if let Some(latest) = runs.first() %}
  {% if latest.discrepancy_count == 0 %}
    {% call ui::banner("success") %}<strong>Every cent is accounted for</strong> as of {{ latest.created_at|time }}.{% endcall %}
  {% else %}
    {% call ui::card("Discrepancies") %}
      <p class="muted">Showing {{ latest.discrepancies.len() }} of {{ latest.discrepancy_count }}. Figures are in cents; for a condition, 1 is true and 0 is false.</p>
      {% call ui::table("Discrepancies") %}
        <thead><tr><th>Check</th><th>Record</th><th class="number">Expected</th><th class="number">Actual</th></tr></thead>
        <tbody>
          {% for discrepancy in latest.discrepancies.iter() %}
          <tr>
            <td><strong>{{ discrepancy.check.as_str()|words }}</strong></td>
            <td class="mono">
              {% if let Some(url) = Self::build_subject_url(discrepancy) %}<a href="{{ url }}">{{ discrepancy.subject_id }}</a>
              {% else if !discrepancy.subject_id.is_nil() %}{{ discrepancy.subject_id }}{% endif %}
            </td>
            <td class="number">{{ discrepancy.expected_cents }}</td>
            <td class="number">{{ discrepancy.actual_cents }}</td>
          </tr>
          {% endfor %}
        </tbody>
      {% endcall %}
    {% endcall %}
  {% endif %}

  <div class="columns">
    {% call ui::card("Trial balance") %}
      {% if latest.account_balances.is_empty() %}
        <p class="muted">The ledger has no entries yet.</p>
      {% else %}
        {% call ui::table("Trial balance") %}
          <thead><tr><th>Account</th><th class="number">Debit</th><th class="number">Credit</th></tr></thead>
          <tbody>
            {% for balance in latest.account_balances.iter() %}
            <tr>
              <td>{{ balance.account.get_label() }}</td>
              {{ parts::amount_cell(balance.balance_cents) }}
              {{ parts::amount_cell(balance.balance_cents.saturating_neg()) }}
            </tr>
            {% endfor %}
          </tbody>
          <tfoot>
            <tr><td>Total</td><td class="number">{{ latest.sum_debit_cents()|dollars }}</td><td class="number">{{ latest.sum_credit_cents()|dollars }}</td></tr>
          </tfoot>
        {% endcall %}
      {% endif %}
    {% endcall %}
    {% call ui::card("Recent checks") %}
      <dl class="facts">
        {% for run in runs %}
        <div>
          <dt>{{ run.created_at|time }}</dt>
          <dd>{% if run.discrepancy_count == 0 %}{{ ui::badge("success", "Passed") }}{% else %}{{ ui::badge("error", "Failed") }}{% endif %}</dd>
        </div>
        {% endfor %}
      </dl>
    {% endcall %}
  </div>
{% else %}
  {% call ui::card() %}{{ ui::empty_state("checkmark-done", "Not checked yet", "The first check runs tonight, or you can start one now.") }}{% endcall %}
{% endif %}
{% endblock %}
