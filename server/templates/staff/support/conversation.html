{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/parts.html" as parts %}

{% block back %}{{ ui::back_link("/staff/support", "Support") }}{% endblock %}
{% block status %}{% if thread.is_waiting %}{{ ui::badge("warning", "Waiting for a reply") }}{% endif %}{% endblock %}

{% block subtitle %}
{% if thread.role == Role::Owner %}Owner{% else %}Driver{% endif %} · {{ thread.email }}
{% if thread.language == Language::Es %} · uses the app in Spanish{% endif %}
{% endblock %}

{% block actions %}
{% if thread.is_waiting %}
  <form method="post" action="/staff/support/{{ thread.id }}/answered">
    <button class="button" name="seenSequence" value="{{ self.get_seen_sequence() }}">No reply needed</button>
  </form>
{% endif %}
{% endblock %}

{% block content %}
<div class="columns">
  <div class="stack">
    <section class="card">
      <div class="thread" role="log" aria-label="Messages, newest first" tabindex="0">
        {% for message in messages.items %}{% include "staff/support/message.html" %}{% endfor %}
      </div>
      {% if thread.is_member %}
        {% call(form) ui::form("/staff/support/{}/reply"|format(thread.id)) %}
          <input type="hidden" name="seenSequence" value="{{ self.get_seen_sequence() }}">
          {% if thread.role == Role::Driver %}
            {% call ui::banner("warning") %}Drivers do not see rates or funding amounts. Leave them out.{% endcall %}
          {% endif %}
          {{ ui::textarea(form, "body", "Reply") }}
          <div class="reply-actions">
            {{ ui::select(form, "invoiceId", "Link to an invoice", self.list_invoice_options(), is_required = false) }}
            <button class="button primary">{{ ui::icon("send") }} Send reply</button>
          </div>
        {% endcall %}
      {% else %}
        {% call ui::banner("neutral") %}This user has left the carrier and can no longer read the conversation.{% endcall %}
      {% endif %}
    </section>
    {{ ui::pagination(messages.next_cursor) }}
  </div>

  <div class="stack">
    <section class="card">
      <div class="row spread">
        <h2><a href="/staff/carriers/{{ carrier.id }}">{{ carrier.legal_name }}</a></h2>
        {{ parts::carrier_status(carrier.status, carrier.closed_at.is_some()) }}
      </div>
      <p class="muted">{{ parts::registration_numbers(carrier.mc_number, Some(carrier.dot_number.as_str())) }}</p>
      <dl class="facts">
        {{ ui::fact("Phone", carrier.phone.as_deref().unwrap_or("Not given")) }}
        {{ ui::fact("Terms", "{} advance, {} fee"|format(carrier.terms.advance_rate_bps|percent, carrier.terms.fee_rate_bps|percent)) }}
      </dl>
    </section>
    {% if !invoices.is_empty() %}
    {% call ui::card("Latest invoices") %}
      {% for invoice in invoices.iter().take(SHOWN_INVOICE_COUNT) %}
      <div class="row spread">
        <div>
          <a class="mono" href="/staff/invoices/{{ invoice.id }}">{{ invoice.number }}</a> · {{ invoice.amount_cents|dollars }}
          <p class="muted">{{ invoice.party_name }}</p>
        </div>
        {{ parts::invoice_status(invoice.status) }}
      </div>
      {% endfor %}
    {% endcall %}
    {% endif %}
  </div>
</div>
{% endblock %}
