{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/parts.html" as parts %}

{% block back %}{{ ui::back_link("/staff/carriers", "Carriers") }}{% endblock %}
{% block status %}{{ parts::carrier_status(carrier.status, carrier.closed_at.is_some()) }}{% endblock %}
{% block subtitle %}{{ parts::registration_numbers(carrier.mc_number, Some(carrier.dot_number.as_str())) }} · joined {{ carrier.created_at|time }}{% endblock %}

{% block actions %}
<a class="button quiet" href="/staff/audit?subject={{ carrier.id }}">Audit log</a>
<a class="button" href="{{ self.build_url("charges") }}">Charges</a>
{% if carrier.closed_at.is_none() %}{% include "staff/carriers/status_actions.html" %}{% endif %}
{% endblock %}

{% block content %}
{% if !duplicates.is_empty() %}
  {% call ui::banner("error") %}
    <strong>USDOT {{ carrier.dot_number }} is already on file</strong> for
    {% for (duplicate_id, name) in duplicates %}<a href="/staff/carriers/{{ duplicate_id }}">{{ name }}</a>{% if loop.last %}.{% else %}, {% endif %}{% endfor %}
  {% endcall %}
{% endif %}
{% if let (Some(requested_at), None) = (carrier.closure_requested_at, carrier.closed_at) %}
  {% call ui::banner("warning") %}
    <strong>The owner asked to close this account</strong> on {{ requested_at|time }}. It can be closed once nothing is owed either way.
  {% endcall %}
{% endif %}

<div class="columns">
  <div class="stack">
    <div class="grid">
      <div class="card stat hero">
        <span class="label">Owed by debtors</span>
        <strong>{{ exposure.outstanding_cents|dollars }}</strong>
        <span class="muted">{{ parts::exposure_text(exposure) }}</span>
      </div>
      {{ ui::stat("Fuel balance", balances.fuel_cents|dollars, "Owed by the carrier") }}
      {{ ui::stat("Charges", balances.charges_cents|dollars, "Off the next advance") }}
    </div>
    <section class="card">
      <div class="row spread"><h2>Invoices</h2>{{ ui::search("Invoice number", query.search_text) }}</div>
      {% if !invoices.items.is_empty() %}{{ parts::invoice_table(invoices.items, "Debtor", "Amount") }}
      {% else if query.is_search() %}{{ ui::empty_state("search", "No invoice has this number", "Enter the whole number. Drafts are not listed.") }}
      {% else %}{{ ui::empty_state("receipt", "No invoices yet", "Invoices appear here once the carrier submits them.") }}{% endif %}
    </section>
    {{ ui::pagination(invoices.next_cursor) }}
  </div>

  <div class="stack">
    {% call ui::card("Company") %}
      <dl class="facts">
        <div>
          <dt>EIN</dt>
          <dd>
            {% if let Some(ein) = revealed_ein %}<span class="mono">{{ ein.expose_secret() }}</span>
            {% else %}
            <form class="row end" method="post" action="/staff/carriers/{{ carrier.id }}">
              <span class="mono">••{{ carrier.ein_last4 }}</span>
              <button class="button small" aria-label="Reveal EIN">Reveal</button>
            </form>
            {% endif %}
          </dd>
        </div>
        {{ ui::fact("Address", carrier.address_line.as_deref().unwrap_or("Not given")) }}
        {{ ui::fact("Phone", carrier.phone.as_deref().unwrap_or("Not given")) }}
      </dl>
      {% if carrier.closed_at.is_none() %}
      <div class="row">
        {% call(form) ui::dialog(self.build_url("registration"), "Change name or numbers", "Change name or numbers", "Save") %}
          <p class="muted">They are printed on invoices and notices of assignment. A company with a new EIN needs a new account.</p>
          {{ ui::field(form, "legalName", "Legal name", carrier.legal_name) }}
          <div class="fields">
            {{ ui::field(form, "mcNumber", "MC number", carrier.mc_number.as_deref().unwrap_or_default(), is_required = false) }}
            {{ ui::field(form, "dotNumber", "USDOT number", carrier.dot_number) }}
          </div>
        {% endcall %}
      </div>
      {% endif %}
    {% endcall %}

    {% include "staff/carriers/bank_account.html" %}

    {% call ui::card("Terms") %}
      <dl class="facts">
        {{ ui::fact("Advance", carrier.terms.advance_rate_bps|percent) }}
        {{ ui::fact("Fee", carrier.terms.fee_rate_bps|percent) }}
        {{ ui::fact("Time zone", carrier.get_time_zone_name()) }}
      </dl>
      {% if carrier.closed_at.is_none() %}
      <div class="row">
        {% call(form) ui::dialog(self.build_url("terms"), "Change terms", "Change terms", "Save terms") %}
          <p class="muted">Together the rates can be at most 100%. Invoices already submitted keep their terms.</p>
          <div class="fields">
            {{ ui::field(form, "advanceRate", "Advance rate", carrier.terms.advance_rate_bps|percent) }}
            {{ ui::field(form, "feeRate", "Fee rate", carrier.terms.fee_rate_bps|percent) }}
          </div>
        {% endcall %}
        {% call(form) ui::dialog(self.build_url("time-zone"), "Change time zone", "Change time zone", "Save time zone") %}
          {{ ui::select(form, "timeZone", "Zone", self.list_time_zone_options(), carrier.get_time_zone_name(), "It sets the 2 pm cut-off and the dates in reports.") }}
        {% endcall %}
      </div>
      {% endif %}
    {% endcall %}

    {% if !members.is_empty() %}
    {% call ui::card("Team") %}
      {% for member in members %}
      <div class="row spread">
        <div>
          <strong>{{ member.name.as_deref().unwrap_or("No name") }}</strong>
          <span class="muted">· {% if member.role == Role::Owner %}owner{% else %}driver{% endif %}</span>
          <p class="muted">{{ member.email }}</p>
        </div>
        {% if let Some(thread_id) = member.thread_id %}<a href="/staff/support/{{ thread_id }}">Messages</a>{% endif %}
      </div>
      {% endfor %}
    {% endcall %}
    {% endif %}
  </div>
</div>
{% endblock %}
