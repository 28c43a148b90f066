{# Shared parts of the console. A `tone` is neutral, info, success, warning or error. #}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/staff/assets/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro badge(tone, label) -%}
<span class="badge {{ tone }}">{{ label }}</span>
{%- endmacro %}

{% macro back_link(href, label) %}
<a class="back-link" href="{{ href }}">{{ icon("chevron-back") }}{{ label }}</a>
{% endmacro %}

{% macro banner(tone) %}
<div class="banner {{ tone }}">
  {% if tone == "success" %}{{ icon("checkmark-circle") }}
  {% else if tone == "info" || tone == "neutral" %}{{ icon("information-circle") }}
  {% else %}{{ icon("alert-circle") }}{% endif %}
  <div>{{ caller() }}</div>
</div>
{% endmacro %}

{% macro card(title = "") %}
<section class="card">
  {% if !title.is_empty() %}<h2>{{ title }}</h2>{% endif %}
  {{ caller() }}
</section>
{% endmacro %}

{# A figure in a `.grid`. A page has at most one with the "hero" style. #}
{% macro stat(label, value, note = "", style = "") %}
<div class="card stat {{ style }}">
  <span class="label">{{ label }}</span>
  <strong>{{ value }}</strong>
  <span class="muted">{{ note }}</span>
</div>
{% endmacro %}

{# A row of a `<dl class="facts">`. #}
{% macro fact(label, value, style = "") %}
<div class="{{ style }}"><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
{% endmacro %}

{# Goes inside a card. The body is `<thead>` and `<tbody>`. #}
{% macro table(label) %}
<div class="table" role="group" aria-label="{{ label }}" tabindex="0"><table>{{ caller() }}</table></div>
{% endmacro %}

{% macro empty_state(icon_name, title, text) %}
<div class="empty-state">
  <span class="tile info">{{ icon(icon_name) }}</span>
  <h2>{{ title }}</h2>
  <p>{{ text }}</p>
</div>
{% endmacro %}

{# A link in a `<nav class="tabs">`. #}
{% macro tab(href, label, is_current) %}
<a href="{{ href }}" {% if is_current %}aria-current="true"{% endif %}>{{ label }}</a>
{% endmacro %}

{% macro search(label, query) %}
<form class="search" role="search">
  {{ icon("search") }}
  <input type="search" name="q" value="{{ query }}" placeholder="{{ label }}" aria-label="{{ label }}">
</form>
{% endmacro %}

{# Links that keep the page's filters and replace its `cursor` parameter. #}
{% macro pagination(next_cursor) %}
{% if next_cursor.is_some() || shell.has_cursor() %}
<nav class="row end" aria-label="Pages">
  {% if shell.has_cursor() %}<a class="button quiet" href="{{ shell.build_page_url("") }}">First page</a>{% endif %}
  {% if let Some(cursor) = next_cursor %}
    <a class="button" href="{{ shell.build_page_url(cursor) }}">Next page {{ icon("chevron-forward") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{# Passes its body the values and errors of the last refused submission to `action`. #}
{% macro form(action) %}
<form class="form" method="post" action="{{ action }}">{{ caller(shell.get_form(action)) }}</form>
{% endmacro %}

{# A button that posts at once, for an action that needs no input or confirmation. #}
{% macro post_button(action, label, style = "") %}
<form method="post" action="{{ action }}"><button class="button {{ style }}">{{ label }}</button></form>
{% endmacro %}

{# A button that opens a form in a dialog, for confirmations. It reopens after a refusal. #}
{% macro dialog(action, label, title, submit, style = "") %}
{% let submitted = shell.get_form(action) %}
<button type="button" class="button {{ style }}" data-opens="{{ action }}">{{ label }}</button>
<dialog id="{{ action }}" aria-label="{{ title }}" {% if submitted.is_rejected() %}data-rejected{% endif %}>
  <form class="form" method="post" action="{{ action }}">
    <h2>{{ title }}</h2>
    {% if submitted.is_rejected() %}{% call banner("error") %}{{ submitted.message }}{% endcall %}{% endif %}
    {{ caller(submitted) }}
    <div class="row end">
      <button type="button" class="button quiet" data-closes>Cancel</button>
      <button class="button {% if style.contains("danger") %}danger{% else %}primary{% endif %}">{{ submit }}</button>
    </div>
  </form>
</dialog>
{% endmacro %}

{% macro control_attributes(form, name, is_required) -%}
name="{{ name }}" {% if is_required %}required{% endif %} {% if form.get_error(name).is_some() %}aria-invalid="true"{% endif %}
{%- endmacro %}

{% macro labelled(form, name, label, hint) %}
<label class="field">
  <span>{{ label }}</span>
  {{ caller() }}
  {% if let Some(error) = form.get_error(name) %}<small class="field-error">{{ error }}</small>
  {% else if !hint.is_empty() %}<small>{{ hint }}</small>{% endif %}
</label>
{% endmacro %}

{# `value` is what the field shows until a submission is refused. #}
{% macro field(form, name, label, value = "", kind = "text", hint = "", is_required = true) %}
{% call labelled(form, name, label, hint) %}
  <input type="{{ kind }}" value="{{ form.get_or(name, value) }}" autocomplete="off" {{ control_attributes(form, name, is_required) }}>
{% endcall %}
{% endmacro %}

{% macro textarea(form, name, label, value = "", hint = "", is_required = true) %}
{% call labelled(form, name, label, hint) %}
  <textarea rows="3" {{ control_attributes(form, name, is_required) }}>{{ form.get_or(name, value) }}</textarea>
{% endcall %}
{% endmacro %}

{# `options` holds (value, label) pairs. #}
{% macro select(form, name, label, options, value = "", hint = "", is_required = true) %}
{% let selected_value = form.get_or(name, value) %}
{% call labelled(form, name, label, hint) %}
  <select {{ control_attributes(form, name, is_required) }}>
    {% for (option_value, option_label) in options %}
      {% let option_text = option_value.to_string() %}
      <option value="{{ option_text }}" {% if option_text == selected_value %}selected{% endif %}>{{ option_label }}</option>
    {% endfor %}
  </select>
{% endcall %}
{% endmacro %}

{% macro checkbox(form, name, label, is_checked = false, is_required = false) %}
<label class="choice">
  <input type="checkbox" {{ control_attributes(form, name, is_required) }}
    {% if form.has(name) || (!form.is_rejected() && is_checked) %}checked{% endif %}>
  <span>{{ label }}</span>
</label>
{% endmacro %}
