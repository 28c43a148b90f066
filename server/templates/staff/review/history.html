{% if !payouts.is_empty() %}
{% call ui::card("Payouts") %}
  <dl class="facts">
    {% for payout in payouts %}
    <div>
      {% let (tone, status_label) = payout.get_badge() %}
      <dt><a href="/staff/payouts/{{ payout.id }}">{{ payout.get_kind_label() }}</a> {{ ui::badge(tone, status_label) }}</dt>
      <dd>{{ payout.amount_cents|dollars }}</dd>
    </div>
    {% endfor %}
  </dl>
{% endcall %}
{% endif %}

{% call ui::card("Timeline") %}
  <ol class="timeline">
    {% for event in timeline %}
    <li>
      <strong>{{ event.kind.get_audit_action().trim_start_matches("invoice.")|words }}</strong>
      <p class="muted">{{ event.at|time }}</p>
      {% if let Some(reason) = event.reject_reason %}<p>{{ reason.get_label() }}</p>{% endif %}
      {% if let Some(note) = event.note %}<p>“{{ note }}”</p>{% endif %}
    </li>
    {% endfor %}
  </ol>
{% endcall %}

{% if submissions.len() > 1 || (invoice.status == InvoiceStatus::Draft && !submissions.is_empty()) %}
{% call ui::card("Submissions") %}
  <ol class="timeline">
    {% for submission in submissions %}
    <li>
      <strong>{{ submission.amount_cents|dollars }}</strong> to {{ submission.debtor_name }}, load <span class="mono">{{ submission.load_ref }}</span>
      <p class="muted">{{ submission.submitted_at|time }}</p>
      <div class="row">
        {% for document_id in submission.document_ids %}<a href="/staff/documents/{{ document_id }}/file">Document {{ loop.index }}</a>{% endfor %}
      </div>
    </li>
    {% endfor %}
  </ol>
{% endcall %}
{% endif %}
