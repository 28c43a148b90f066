{# The card of payment.html that puts late money toward invoices that are closed short. #}
{% call ui::card("Closed short") %}
  {% call ui::table("Invoices closed short") %}
    <thead>
      <tr><th>Invoice</th><th>Carrier</th><th>Date</th><th class="number">Unpaid</th><th class="number">Action</th></tr>
    </thead>
    <tbody>
      {% for receivable in recoverable %}
      <tr>
        {{ parts::invoice_cell(receivable) }}
        <td>{{ receivable.carrier_name }}</td>
        <td class="nowrap">{{ receivable.invoice_date|date }}</td>
        <td class="number">
          {% if let Some(cents) = credited_cents.get(&receivable.invoice_id) %}{{ ui::badge("warning", "{} already credited"|format(cents|dollars)) }}
          {% else if receivable.get_unrecovered_cents() == payment.unapplied_cents %}{{ ui::badge("success", "Same amount") }}{% endif %}
          <strong>{{ receivable.get_unrecovered_cents()|dollars }}</strong>
        </td>
        <td class="number">
          {% call(form) ui::dialog("/staff/payments/{}/recover/{}"|format(payment.id, receivable.invoice_id), "Recover", "Recover the shortfall of {}?"|format(receivable.invoice_number), "Record recovery", "small") %}
            <p>The money reverses any write-off first. The rest is what {{ receivable.carrier_name }} bore: it settles the carrier's open charges, and the remainder becomes a payout.</p>
            <input type="hidden" name="unappliedCents" value="{{ payment.unapplied_cents }}">
            {{ ui::field(form, "amount", "Amount", self.suggest_recovery_cents(receivable)|dollars) }}
          {% endcall %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endcall %}
