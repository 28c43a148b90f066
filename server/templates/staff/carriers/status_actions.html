{% if carrier.closure_requested_at.is_some() %}
  {% call(form) ui::dialog(self.build_url("close"), "Close account", "Close this account?", "Close for good", "danger") %}
    <p>Its users lose access and its cards stay locked. Invoices, payouts and the ledger are kept. This cannot be undone.</p>
    {{ ui::checkbox(form, "confirmed", "Close the account of {}."|format(carrier.legal_name), is_required = true) }}
  {% endcall %}
{% endif %}

{% if carrier.status != CarrierStatus::Suspended %}
  {% call(form) ui::dialog(self.build_url("suspend"), "Suspend", "Suspend this carrier?", "Suspend carrier", "danger") %}
    <p>It cannot submit invoices or spend on a card, and its payouts are held. The owner is told.</p>
    {{ ui::textarea(form, "reason", "Reason", hint = "For the audit log. The carrier does not see it.") }}
  {% endcall %}
{% endif %}

{% if carrier.status != CarrierStatus::Verified %}
  {% decl label %}
  {% if carrier.status == CarrierStatus::Pending %}{% let label = "Verify carrier" %}{% else %}{% let label = "Reinstate carrier" %}{% endif %}
  {% call(form) ui::dialog(self.build_url("verify"), label, "Open factoring to this carrier?", "Open factoring", "primary") %}
    <p>Check its authority, EIN and owner first. It can then submit invoices, and the owner is told.</p>
    <input type="hidden" name="version" value="{{ version }}">
    {% if !duplicates.is_empty() %}
      {{ ui::checkbox(form, "duplicateChecked", "I have checked why another account has this USDOT number.", is_required = true) }}
    {% endif %}
  {% endcall %}
{% endif %}
