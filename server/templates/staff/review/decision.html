{% if let Some(confirmed_cents) = review.confirmed_amount_cents %}
  {% if *confirmed_cents == breakdown.amount_cents %}
    {% call ui::banner("success") %}Matches the total read from the rate confirmation.{% endcall %}
  {% else %}
    {% call ui::banner("warning") %}The rate confirmation reads <strong>{{ confirmed_cents|dollars }}</strong>.{% endcall %}
  {% endif %}
{% endif %}

{% for code in review.blocker_codes %}
  {% call ui::banner("error") %}
    {{ self::describe_blocker(code) }}
    {% if code.starts_with("carrier_") %}<a href="/staff/carriers/{{ carrier.id }}">Open the carrier</a>
    {% else if !code.starts_with("remit_to_") %}<a href="/staff/debtors/{{ debtor.id }}">Open the debtor</a>{% endif %}
  {% endcall %}
{% endfor %}
{% if let Some(reason) = review.hold_reason && review.blocker_codes.is_empty() %}
  {% call ui::banner("warning") %}
    {{ reason.get_label() }}, so the advance will be held. <a href="/staff/carriers/{{ carrier.id }}">Open the carrier</a>
  {% endcall %}
{% endif %}
{% if invoice.needs_remit_to_confirmation() %}
  {% call(form) ui::dialog(self.build_url("confirm-remit-to"), "Record the debtor's confirmation", "Has the debtor confirmed?", "Record confirmation") %}
    <input type="hidden" name="version" value="{{ invoice.version }}">
    {{ ui::checkbox(form, "confirmed", "{} has confirmed that it will pay this invoice to us, not to the carrier."|format(debtor.name), is_required = true) }}
  {% endcall %}
{% endif %}

<div class="decision">
  {% call(form) ui::dialog(self.build_url("reject"), "Reject", "Reject this invoice", "Reject and go to next", "danger") %}
    <input type="hidden" name="version" value="{{ invoice.version }}">
    {{ ui::select(form, "reason", "Reason", Self::list_reason_options()) }}
    {{ ui::select(form, "documentId", "Document to fix", self.list_document_options(), is_required = false) }}
    {{ ui::textarea(form, "note", "Note to the owner", hint = "Say how to fix it. Drivers do not see this note.", is_required = false) }}
  {% endcall %}
  <form method="post" action="{{ self.build_url("approve") }}">
    <button class="button primary" name="version" value="{{ invoice.version }}" {% if !review.blocker_codes.is_empty() %}disabled{% endif %}>
      Approve and go to next
    </button>
  </form>
</div>
<p class="muted">
  Approved within <strong>{{ shell.get_time_until(review.cutoff.closes_at)|duration }}</strong>, the advance is {% if review.hold_reason.is_some() %}due{% else %}paid{% endif %}
  {% if review.cutoff.is_today %}today{% else %}on {{ review.cutoff.payment_date|date }}{% endif %}, less any charges
  {%- if invoice.pays_fuel_balance %} and the fuel balance{% endif %}.
</p>
