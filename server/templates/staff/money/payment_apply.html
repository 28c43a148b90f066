{# The card of payment.html that applies the payment to the debtor's invoices. #}
{% call ui::card() %}
  <div class="row spread">
    <h2>Apply to invoices</h2>
    {{ ui::search("Invoice or load number", query) }}
  </div>
  {% if receivables.items.is_empty() && !recoverable.is_empty() %}
    <p class="muted">{% if query.is_empty() %}This debtor has no open invoice.{% else %}No open invoice matches.{% endif %} If the money is for one that was closed short, recover it below.</p>
  {% else if receivables.items.is_empty() && query.is_empty() %}
    {{ ui::empty_state("receipt", "This debtor has no open invoice", "Refund the money, or search for the closed invoice it names and credit that carrier.") }}
  {% else if receivables.items.is_empty() %}
    {{ ui::empty_state("search", "No invoice found", "Enter the whole invoice or load number. Clear the search to see every open invoice.") }}
  {% else %}
    {% call(form) ui::form("/staff/payments/{}/apply"|format(payment.id)) %}
      <input type="hidden" name="unappliedCents" value="{{ payment.unapplied_cents }}">
      {% call ui::table("Invoices") %}
        <thead>
          <tr><th>Invoice</th><th>Carrier</th><th>Date</th><th class="number">Outstanding</th><th class="number">In full</th><th class="number">Or a part</th></tr>
        </thead>
        <tbody>
          {% for receivable in receivables.items %}
          {% let full_name = "full.{}"|format(receivable.invoice_id) %}
          {% let part_name = "part.{}"|format(receivable.invoice_id) %}
          <tr>
            {{ parts::invoice_cell(receivable) }}
            <td>{{ receivable.carrier_name }}</td>
            <td class="nowrap">{{ receivable.invoice_date|date }}</td>
            <td class="number">
              {% if receivable.outstanding_cents == payment.unapplied_cents %}{{ ui::badge("success", "Same amount") }}{% endif %}
              <strong>{{ receivable.outstanding_cents|dollars }}</strong>
            </td>
            {% if receivable.outstanding_cents == 0 %}
              <td colspan="2" class="number muted">Closed. You can credit its carrier.</td>
            {% else %}
              <td class="number">
                <input type="checkbox" name="{{ full_name }}" value="{{ receivable.outstanding_cents|dollars }}"
                  aria-label="Pay {{ receivable.invoice_number }} in full" {% if form.has(full_name) %}checked{% endif %}>
              </td>
              <td class="number">
                <input class="amount" name="{{ part_name }}" value="{{ form.get_or(part_name, "") }}" inputmode="decimal"
                  autocomplete="off" aria-label="Part paid on {{ receivable.invoice_number }}">
              </td>
            {% endif %}
          </tr>
          {% endfor %}
        </tbody>
      {% endcall %}
      <div class="row spread">
        <span class="muted">An invoice paid in full closes and releases its reserve. Close a short-paid one from Aging.</span>
        <button class="button primary">Apply payment</button>
      </div>
    {% endcall %}
    {{ ui::pagination(receivables.next_cursor) }}
  {% endif %}
{% endcall %}
