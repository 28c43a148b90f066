{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/parts.html" as parts %}

{% block back %}{{ ui::back_link("/staff/review", "Review queue") }}{% endblock %}
{% block status %}{{ parts::invoice_status(invoice.status) }}{% endblock %}

{% block subtitle %}
{{ carrier.legal_name }} to {{ debtor.name }} · load <span class="mono">{{ invoice.load_ref.as_deref().unwrap_or("not given") }}</span> · dated {{ invoice.invoice_date|date }}
{% endblock %}

{% block actions %}
<a class="button quiet" href="/staff/audit?subject={{ invoice.id }}">Audit log</a>
{% if review.is_some() %}
  {% if invoice.status == InvoiceStatus::Submitted %}
    <form method="post" action="{{ self.build_url("start-review") }}">
      <button class="button" name="version" value="{{ invoice.version }}">Start review</button>
    </form>
  {% endif %}
  <a class="button" href="{{ self.build_url("next") }}">Skip {{ ui::icon("chevron-forward") }}</a>
{% endif %}
{% endblock %}

{% block content %}
{% for flag in flags %}
  {% call ui::banner("warning") %}
    <strong>{{ flag.kind.get_label() }}.</strong>
    {% if let Some(related_id) = flag.related_invoice_id %}<a href="/staff/invoices/{{ related_id }}">Open that invoice</a>{% endif %}
  {% endcall %}
{% endfor %}

<div class="columns">
  <div class="viewer">
    {% if documents.len() > 1 %}
    <nav class="tabs" aria-label="Documents">
      {% for document in documents %}<a href="#document-{{ loop.index }}">{{ loop.index }}. {{ document.document_type.get_label() }}</a>{% endfor %}
    </nav>
    {% endif %}
    {% for document in documents %}
    <section id="document-{{ loop.index }}">
      <div class="row spread">
        <h2>{{ loop.index }}. {{ document.document_type.get_label() }} <span class="label">{{ document.pages }} page{{ document.pages|pluralize }}</span></h2>
        <a class="row" href="/staff/documents/{{ document.id }}/file">{{ ui::icon("download") }} Original</a>
      </div>
      {% for page_number in 1..=document.pages %}
      {% let page_url = "/staff/documents/{}/pages/{}"|format(document.id, page_number) %}
      <a href="{{ page_url }}" target="_blank">
        <img src="{{ page_url }}" width="1700" height="2200" loading="lazy" alt="{{ document.document_type.get_label() }}, page {{ page_number }}">
      </a>
      {% endfor %}
    </section>
    {% else %}
      {{ ui::empty_state("document-text", "No documents", "The carrier has attached nothing to this draft.") }}
    {% endfor %}
  </div>

  <div class="stack review-panel" role="region" aria-label="Invoice details" tabindex="0">
    <section class="card">
      <div><h2 class="label">Invoice amount</h2><strong class="amount">{{ breakdown.amount_cents|dollars }}</strong></div>
      <dl class="facts">
        {% for charge in invoice.charges %}{{ ui::fact(charge.get_label(), charge.get_signed_cents()|dollars) }}{% endfor %}
        {{ ui::fact("Reserve", breakdown.fees.reserve_cents|dollars) }}
        {{ ui::fact("Fee, {}"|format(breakdown.terms.fee_rate_bps|percent), breakdown.fees.fee_cents|dollars) }}
        {{ ui::fact("Advance, {}"|format(breakdown.terms.advance_rate_bps|percent), breakdown.fees.advance_cents|dollars, "total") }}
      </dl>
      {% if let Some(review) = review %}{% include "staff/review/decision.html" %}{% endif %}
    </section>

    <section class="card" aria-label="Debtor and carrier">
      <div class="media">
        {{ parts::grade(debtor.credit_grade) }}
        <div>
          <a href="/staff/debtors/{{ debtor.id }}">{{ debtor.name }}</a>
          <p class="muted">
            {% if let Some(day_count) = debtor.avg_days_to_pay %}Pays in {{ day_count }} days<br>{% endif %}
            Owes {{ debtor_exposure.outstanding_cents|dollars }} on {{ parts::exposure_text(debtor_exposure) }}
          </p>
        </div>
      </div>
      <div class="media">
        <span class="tile neutral">{{ ui::icon("bus") }}</span>
        <div>
          <a href="/staff/carriers/{{ carrier.id }}">{{ carrier.legal_name }}</a>
          <p class="muted">
            {{ parts::registration_numbers(carrier.mc_number, Some(carrier.dot_number.as_str())) }}<br>
            {{ carrier_exposure.outstanding_cents|dollars }} out on {{ parts::exposure_text(carrier_exposure) }}
          </p>
        </div>
      </div>
    </section>

    {% include "staff/review/history.html" %}
  </div>
</div>
{% endblock %}
