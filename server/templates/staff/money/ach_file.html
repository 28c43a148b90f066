{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/money/parts.html" as parts %}

{% block back %}{{ ui::back_link("/staff/ach-files", "ACH files") }}{% endblock %}
{% block status %}{{ parts::status_badge(file.get_badge()) }}{% endblock %}
{% block subtitle %}Created {{ file.created_at|time }}. The file holds bank numbers, so each download is audited.{% endblock %}

{% block actions %}
{% if file.status == AchFileStatus::Exported %}
  {% call(form) ui::dialog("/staff/ach-files/{}/void"|format(file.id), "Void", "Void this file?", "Void file", "danger") %}
    <p>Its payouts become pending again. If the bank did take the file, sending them again pays <strong>{{ file.total_cents|dollars }}</strong> twice.</p>
    {{ ui::field(form, "reason", "Why the bank did not take it") }}
  {% endcall %}
{% endif %}
{% if file.status != AchFileStatus::Voided %}
  <form method="post" action="/staff/ach-files/{{ file.id }}/download" data-download>
    <button class="button{% if !is_downloaded %} primary{% endif %}">{{ ui::icon("download") }} Download</button>
  </form>
{% endif %}
{% if file.status == AchFileStatus::Exported %}
  {% decl settle_tone %}
  {% if is_downloaded %}{% let settle_tone = "primary" %}{% else %}{% let settle_tone = "" %}{% endif %}
  {% call(_form) ui::dialog("/staff/ach-files/{}/settle"|format(file.id), "Mark settled", "Has the bank settled this file?", "Yes, it settled", settle_tone) %}
    <p>Its payouts are marked paid, their invoices become funded, and each debtor gets its packet. This cannot be undone.</p>
    {% if file.effective_date > window.today %}
      {% call ui::banner("warning") %}The file is not effective until {{ file.effective_date|date }}.{% endcall %}
    {% endif %}
  {% endcall %}
{% endif %}
{% endblock %}

{% block content %}
{% if outdated_count > 0 %}
  {% call ui::banner("error") %}
    <strong>The carrier was suspended or its account changed for {{ outdated_count }} payout{{ outdated_count|pluralize }} of this file.</strong>
    The file still pays the accounts below. If you have not uploaded it, void it and create another.
  {% endcall %}
{% endif %}
{% if let Some(reason) = file.void_reason %}
  {% call ui::banner("neutral") %}<strong>Voided: {{ reason }}</strong><br>The payouts below are shown as they stand now.{% endcall %}
{% else if file.status == AchFileStatus::Exported && late_count > 0 %}
  {% call ui::banner("warning") %}This file settles after the promised date of {{ late_count }} payout{{ late_count|pluralize }}.{% endcall %}
{% endif %}
<div class="grid">
  {{ ui::stat("Total credits", file.total_cents|dollars, "", "hero") }}
  {{ ui::stat("Payouts", file.entry_count) }}
  {{ ui::stat("Effective date", file.effective_date|date) }}
</div>
{% call ui::card() %}{{ parts::payout_table("Payouts in this file", payouts, window) }}{% endcall %}
{% endblock %}
