{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/money/parts.html" as parts %}

{% block back %}{{ ui::back_link("/staff/payouts", "Payouts") }}{% endblock %}
{% block status %}{{ parts::status_badge(statement.payout.get_advice_badge(window)) }}{% endblock %}
{% block subtitle %}{{ statement.payout.carrier_name }} · {{ statement.payout.debtor_name }}{% endblock %}

{% block actions %}
{% let payout = &statement.payout %}
{% if payout.is_sendable() %}
  {% call(form) ui::dialog("/staff/payouts/{}/start"|format(payout.id), "Start wire or instant payment", "Start a wire or instant payment", "Reserve payout", "primary") %}
    <p>Do this before you send <strong>{{ payout.amount_cents|dollars }}</strong> to the account ending in {{ payout.account_last4.as_deref().unwrap_or_default() }}. It keeps the payout out of ACH files and lets you see the account's numbers.</p>
    {{ ui::select(form, "method", "Method", [("wire", "Wire"), ("instant", "Instant payment")]) }}
  {% endcall %}
{% else if payout.is_transfer_started() %}
  {% call(form) ui::dialog("/staff/payouts/{}/release"|format(payout.id), "Not sent: release", "Release this payout?", "Release payout", "danger") %}
    <p>Continue only if the bank has not sent it and will not. The payout becomes pending again, and the next ACH file can take it.</p>
    {{ ui::field(form, "reason", "Reason") }}
  {% endcall %}
  {% call(form) ui::dialog("/staff/payouts/{}/reference"|format(payout.id), "Record reference", "Record the payment you sent", "Mark as paid", "primary") %}
    <p>Do this after the bank has sent <strong>{{ payout.amount_cents|dollars }}</strong> to the account ending in {{ payout.account_last4.as_deref().unwrap_or_default() }}.</p>
    {{ ui::field(form, "reference", "Bank's reference") }}
  {% endcall %}
{% else if payout.is_returnable() %}
  {% call(form) ui::dialog("/staff/payouts/{}/return"|format(payout.id), "Record a return", "Record a return", "Record return", "danger") %}
    <p>Use this when the bank reports a return outside a return file. The payout fails and the owner is told. R02, R03 and R04 also disable the account.</p>
    {{ ui::select(form, "code", "Reason", return_options) }}
  {% endcall %}
{% endif %}
{% if payout.is_awaiting_replacement && payout.is_returned_as_duplicate() %}
  {% call(form) ui::dialog("/staff/payouts/{}/close-duplicate"|format(payout.id), "Carrier kept a copy", "Close this return?", "Close without replacement") %}
    <p>Continue only if the bank has confirmed that <strong>{{ payout.amount_cents|dollars }}</strong> left twice and came back once. The payout then counts as paid, nothing more is sent, and the owner is told.</p>
    {{ ui::field(form, "evidence", "Who confirmed it, or the kept copy's trace number") }}
  {% endcall %}
{% endif %}
{% if payout.is_awaiting_replacement && payout.hold_reason.is_none() %}
  {% if payout.is_returned_as_duplicate() %}
    {% call(_form) ui::dialog("/staff/payouts/{}/resend"|format(payout.id), "Send again", "Send this payout again?", "Create replacement") %}
      {% call ui::banner("warning") %}The bank returned this as a duplicate. If the carrier kept another copy of the payment, a replacement pays it twice.{% endcall %}
      <p>Continue only if the bank has confirmed that the carrier did not get <strong>{{ payout.amount_cents|dollars }}</strong>. The replacement goes to the carrier's current account.</p>
    {% endcall %}
  {% else %}
    {% call(_form) ui::dialog("/staff/payouts/{}/resend"|format(payout.id), "Send again", "Send this payout again?", "Create replacement", "primary") %}
      <p>Continue only if you have verified with the owner that the account ending in {{ payout.account_last4.as_deref().unwrap_or_default() }} can take <strong>{{ payout.amount_cents|dollars }}</strong> now.</p>
    {% endcall %}
  {% endif %}
{% endif %}
{% endblock %}

{% block content %}
{% let payout = &statement.payout %}
{% if payout.is_returned_as_duplicate() && payout.is_awaiting_replacement %}
  {% call ui::banner("warning") %}<strong>The bank returned this as a duplicate.</strong> Ask the bank whether the carrier kept another copy, then close the return or send the payout again.{% endcall %}
{% else if payout.is_returned_as_duplicate() && payout.failed_at.is_none() %}
  {% call ui::banner("info") %}This payout left twice. The bank returned one copy, and the carrier kept the other.{% endcall %}
{% endif %}
{% if let Some(reason) = payout.hold_reason %}
  {% call ui::banner("warning") %}
    <strong>{{ reason.get_label() }}.</strong>
    {% if payout.is_awaiting_replacement %}The replacement needs a verified carrier and account.
    {% else %}This payout leaves once the carrier and its account are both verified.{% endif %}
    <a href="/staff/carriers/{{ payout.carrier_id }}">Open the carrier</a>
  {% endcall %}
{% endif %}
{% if let Some(replacement_id) = payout.replacement_payout_id %}
  {% call ui::banner("info") %}This payout was returned. <a href="/staff/payouts/{{ replacement_id }}">Open its replacement</a>{% endcall %}
{% endif %}
{% if let Some(replaced_id) = payout.replaces_payout_id %}
  {% call ui::banner("info") %}This replaces <a href="/staff/payouts/{{ replaced_id }}">a returned payout</a>. Nothing is deducted twice.{% endcall %}
{% endif %}

{% if let Some(destination) = transfer_destination %}
  {% if destination.is_outdated %}
    {% call ui::banner("error") %}
      <strong>The carrier was suspended or its account changed after this was started.</strong>
      If the money has not left, release the payout. If it has, record the reference.
    {% endcall %}
  {% endif %}
{% endif %}

<div class="columns">
  <div class="stack">
    {% if payout.failed_at.is_some() %}{{ ui::stat("Payout", payout.amount_cents|dollars, "Was promised for {}"|format(payout.payment_date|date)) }}
    {% else %}{{ ui::stat("Payout", payout.amount_cents|dollars, "Promised for {}"|format(payout.payment_date|date), "hero") }}{% endif %}
    {% if let Some(destination) = transfer_destination %}
      {% call ui::card("Send to") %}
        <p class="muted">Only the person who started this payment sends it. The audit log records each reveal.</p>
        <dl class="facts ruled">
          {% if let Some(transfer) = started_transfer %}
            {{ ui::fact("Started", transfer.started_at|time) }}
            {% if let Some(name) = transfer.staff_name %}{{ ui::fact("Started by", name) }}{% endif %}
          {% endif %}
          {{ ui::fact("Holder", destination.holder_name) }}
          {% if let Some(numbers) = revealed_bank_numbers %}
            <div><dt>Routing number</dt><dd class="mono">{{ numbers.routing_number.expose_secret() }}</dd></div>
            <div><dt>Account number</dt><dd class="mono">{{ numbers.account_number.expose_secret() }}</dd></div>
          {% endif %}
        </dl>
        {% if revealed_bank_numbers.is_none() %}
          <form method="post" action="/staff/payouts/{{ payout.id }}">
            <button class="button">{{ ui::icon("eye") }} Reveal numbers</button>
          </form>
        {% endif %}
      {% endcall %}
    {% endif %}
    {% call ui::card("Statement") %}
      <dl class="facts ruled">
        {% for line in statement.lines %}{{ ui::fact(line.format_label(), line.amount_cents|dollars) }}{% endfor %}
        {{ ui::fact("To the carrier", payout.amount_cents|dollars, "total") }}
      </dl>
    {% endcall %}
  </div>
  {% call ui::card("Details") %}
    <dl class="facts">
      <div><dt>Carrier</dt><dd><a href="/staff/carriers/{{ payout.carrier_id }}">{{ payout.carrier_name }}</a></dd></div>
      <div><dt>Invoice</dt><dd><a class="mono" href="/staff/invoices/{{ payout.invoice_id }}">{{ payout.invoice_number }}</a></dd></div>
      {% if let Some(last4) = payout.account_last4 %}{{ ui::fact("Account", "••{}"|format(last4)) }}{% endif %}
      {% if let Some(file_id) = ach_file_id %}
        <div><dt>Method</dt><dd><a href="/staff/ach-files/{{ file_id }}">ACH file</a></dd></div>
      {% else if let Some(method) = payout.method %}{{ ui::fact("Method", method.get_label()) }}{% endif %}
      {% if let Some(reference) = payout.provider_ref %}<div><dt>Reference</dt><dd class="mono">{{ reference }}</dd></div>{% endif %}
      {{ ui::fact("Created", payout.created_at|time) }}
      {% if let Some(paid_at) = payout.paid_at %}{{ ui::fact("Paid", paid_at|time) }}{% endif %}
      {% if let Some(failed_at) = payout.failed_at %}
        {{ ui::fact("Failed", failed_at|time) }}
        {% if payout.return_code.is_some() %}{{ ui::fact("Reason", payout.describe_status()) }}
        {% else %}{{ ui::fact("Reason", "The debtor's payment bounced") }}{% endif %}
      {% endif %}
    </dl>
  {% endcall %}
</div>
{% endblock %}
