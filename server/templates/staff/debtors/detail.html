{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/parts.html" as parts %}
{% import "staff/debtors/parts.html" as debtor_parts %}

{% block back %}{{ ui::back_link("/staff/debtors", "Debtors") }}{% endblock %}
{% block status %}{{ debtor_parts::status(debtor) }}{% endblock %}

{% block subtitle %}
{{ parts::registration_numbers(debtor.mc_number, debtor.dot_number) }}
{% if debtor.city.is_some() %} · {{ debtor_parts::location(debtor) }}{% endif %}
{% endblock %}

{% block actions %}
<a class="button quiet" href="/staff/audit?subject={{ debtor.id }}">Audit log</a>
{% call(form) ui::dialog(self.build_url("identity"), "Edit details", "Edit details", "Save details") %}
  {{ debtor_parts::identity_fields(
    form, debtor.name, debtor.mc_number.as_deref().unwrap_or_default(), debtor.dot_number.as_deref().unwrap_or_default(),
    debtor.city.as_deref().unwrap_or_default(), debtor.state.as_deref().unwrap_or_default()
  ) }}
{% endcall %}
<a class="button" href="/staff/aging/{{ debtor.id }}">Collections</a>
<a class="button" href="{{ self.build_url("merge") }}">Merge</a>
{% if creator.is_some() %}
  {{ ui::post_button(self.build_url("review"), "Mark reviewed", "primary") }}
{% else if debtor.approved %}
  {% call(_form) ui::dialog(self.build_url("approval"), "Withdraw approval", "Stop factoring this debtor?", "Stop factoring", "danger") %}
    <input type="hidden" name="approved" value="false">
    <p>Carriers can no longer submit invoices for it, and those in the queue cannot be approved.</p>
  {% endcall %}
{% else %}
  <form method="post" action="{{ self.build_url("approval") }}">
    <button class="button primary" name="approved" value="true">Approve for factoring</button>
  </form>
{% endif %}
{% endblock %}

{% block content %}
{% if let Some(carrier) = creator %}
  {% call ui::banner("warning") %}
    <a href="/staff/carriers/{{ carrier.id }}">{{ carrier.legal_name }}</a> added this debtor, and alone can see it.
    Merge it if it is a duplicate. Otherwise check its details and mark it reviewed.
  {% endcall %}
{% endif %}
{% for review in open_reviews %}
  {% call ui::banner("info") %}
    {{ review.carrier_name }} is waiting for this debtor's grade.
    <a href="/staff/support/{{ review.thread_id }}">Answer credit review {{ review.reference }}</a>
  {% endcall %}
{% endfor %}

<div class="columns">
  <div class="stack">
    <div class="grid">
      <div class="card stat hero">
        <span class="label">Exposure</span>
        <strong>{{ exposure.outstanding_cents|dollars }}</strong>
        <span class="muted">{{ parts::exposure_text(exposure) }}</span>
      </div>
      <div class="card stat">
        <span class="label">Days to pay</span>
        <strong>{% if let Some(day_count) = debtor.avg_days_to_pay %}{{ day_count }}{% else %}Unknown{% endif %}</strong>
        <span class="muted">On average, from the invoice date</span>
      </div>
    </div>
    {% call ui::card("Open invoices") %}
      {% if invoices.items.is_empty() %}{{ ui::empty_state("receipt", "Nothing is owed", "Approved invoices appear here until the debtor pays them.") }}
      {% else %}{{ parts::invoice_table(invoices.items, "Carrier", "Unpaid") }}{% endif %}
    {% endcall %}
    {{ ui::pagination(invoices.next_cursor) }}
  </div>

  <div class="stack">
    <section class="card">
      <div class="media">
        {{ parts::grade(debtor.credit_grade) }}
        <div>
          <h2>Credit grade</h2>
          <p class="muted">
            {% match debtor.grade_basis %}
            {% when GradeBasis::CreditFile %}From the credit file
            {% when GradeBasis::PaymentHistory %}From {{ debtor.paid_invoice_count }} invoices paid here
            {% when GradeBasis::None %}Not enough data
            {% endmatch %}
          </p>
        </div>
      </div>
      {% call(form) ui::form(self.build_url("grade")) %}
        <div class="fields">
          {{ ui::select(form, "grade", "Grade on file", Self::list_grade_options(), debtor.file_grade.as_str()) }}
          {{ ui::field(form, "daysToPay", "Days to pay on file", debtor.file_days_to_pay.as_slice()|join(""), "number", is_required = false) }}
        </div>
        <button class="button">Save grade</button>
      {% endcall %}
    </section>

    <section class="card">
      <div class="row spread"><h2>Billing address</h2>{{ debtor_parts::billing_status(debtor) }}</div>
      {% call(form) ui::form(self.build_url("billing")) %}
        {{ ui::field(form, "billingEmail", "Billing e-mail", debtor.billing_email.as_deref().unwrap_or_default(), "email", "Packets and notices of assignment go here.") }}
        {{ ui::field(form, "billingAddress", "Postal address", debtor.billing_address.as_deref().unwrap_or_default(), is_required = false) }}
        <button class="button">Save address</button>
      {% endcall %}
      {% if let (Some(email), None) = (debtor.billing_email.as_deref(), debtor.billing_verified_at) %}
        {% call(_form) ui::dialog(self.build_url("verify-billing"), "Verify address", "Verify this billing address?", "Mark verified", "primary") %}
          <input type="hidden" name="billingEmail" value="{{ email }}">
          <p>Confirm <strong>{{ email }}</strong> with the debtor, on a phone number that did not come from the carrier.</p>
        {% endcall %}
      {% endif %}
    </section>
  </div>
</div>
{% endblock %}
