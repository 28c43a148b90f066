<div class="message {% if message.from_staff %}from-staff{% endif %}">
  {% if let Some(invoice) = message.invoice %}
    <div class="bubble row">
      <a href="/staff/invoices/{{ invoice.id }}">Invoice {{ invoice.number.as_deref().unwrap_or_default() }}</a>
      {{ parts::invoice_status(invoice.status) }}
    </div>
  {% endif %}

  {% if let Some(document) = message.attachment %}
    <a class="bubble media" href="/staff/documents/{{ document.id }}/file">
      <img src="/staff/documents/{{ document.id }}/pages/1?size=thumbnail" alt="" loading="lazy">
      <div>{{ document.document_type.get_label() }}<br><span class="muted">{{ document.pages }} page{{ document.pages|pluralize }}</span></div>
    </a>
  {% else if message.has_attachment %}
    <div class="bubble muted">The attached document was deleted.</div>
  {% endif %}

  {% if let Some(reference) = message.reference %}
    {% let (icon_name, title) = self::describe_request(message.kind) %}
    <div class="bubble media">
      <span class="tile info">{{ ui::icon(icon_name) }}</span>
      <div>
        <strong>{{ title }}</strong> <span class="mono muted">{{ reference }}</span><br>
        {% let subject = message.subject.as_deref().unwrap_or_default() %}
        {% match message.kind %}
        {% when SupportMessageKind::DebtorReview %}<a href="/staff/debtors/{{ message.subject_id.as_deref().unwrap_or_default() }}">{{ subject }}</a>
        {% when SupportMessageKind::AccountClosure %}<a href="/staff/carriers/{{ carrier.id }}">{{ carrier.legal_name }}</a>
        {% else %}{{ subject }}
          {% if let Some(phone) = self.find_broker_phone(message) %}<br>Broker's phone: <strong>{{ phone }}</strong>{% endif %}
        {% endmatch %}
      </div>
      {% if message.is_resolved %}{{ ui::badge("success", "Done") }}
      {% else %}{{ ui::post_button("/staff/support/requests/{}/resolve"|format(message.id), "Mark done", "small") }}{% endif %}
    </div>
  {% else if !message.body.is_empty() %}
    <p class="bubble">{{ message.body }}</p>
  {% endif %}

  <small>
    {% if let Some(name) = message.staff_name %}{{ name }} · {% endif %}{{ message.at|time }}{% if message.is_unread %} · not read yet{% endif %}
  </small>
</div>
