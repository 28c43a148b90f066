{% extends "bank_form/layout.html" %}

{% macro field(name, label, value, input_mode, hint, error) %}
<label class="field">
  <span>{{ label }}</span>
  <input name="{{ name }}" value="{{ value }}" inputmode="{{ input_mode }}" autocomplete="off" aria-describedby="{{ name }}-error">
</label>
<p class="hint invalid" id="{{ name }}-error" role="alert" hidden>{{ error }}</p>
{% if !hint.is_empty() %}<p class="hint">{{ hint }}</p>{% endif %}
{% endmacro %}

{% block content %}
<form method="post">
  <h1>{{ text.title }}</h1>
  <p>{{ text.introduction }}</p>
  {{ field("holderName", text.holder_name, holder_name, "text", "", text.holder_name_error) }}
  {{ field("routingNumber", text.routing_number, "", "numeric", text.routing_number_hint, text.routing_number_error) }}
  {{ field("accountNumber", text.account_number, "", "numeric", "", text.account_number_error) }}
  {{ field("accountNumberConfirmation", text.confirmation, "", "numeric", "", text.confirmation_error) }}
  <fieldset>
    <legend>{{ text.account_type }}</legend>
    <label><input type="radio" name="accountType" value="checking" checked>{{ text.checking }}</label>
    <label><input type="radio" name="accountType" value="savings">{{ text.savings }}</label>
  </fieldset>
  <fieldset>
    <legend>{{ text.holder_type }}</legend>
    <label><input type="radio" name="holderType" value="business" checked>{{ text.business }}</label>
    <label><input type="radio" name="holderType" value="personal">{{ text.personal }}</label>
  </fieldset>
  <p class="invalid" id="request-error" role="alert" hidden>{{ text.request_error }}</p>
  <button>{{ text.submit }}</button>
  <p class="note">{{ text.privacy_note }}</p>
</form>
<section class="result" id="saved" role="status" hidden>
  <svg class="saved" viewBox="0 0 24 24" aria-hidden="true"><path d="m5 12.5 4.5 4.5L19 7.5"/></svg>
  <h1>{{ text.saved_title }}</h1>
  <p>{{ text.saved_body }}</p>
</section>
<script src="/bank-form/submit.js"></script>
{% endblock %}
