{% import "staff/ui.html" as ui %}
{% import "staff/parts.html" as parts %}

{% macro status(debtor) %}
{% if debtor.private_carrier_id.is_some() %}{{ ui::badge("warning", "Not reviewed") }}
{% else if debtor.approved %}{{ ui::badge("success", "Approved") }}
{% else %}{{ ui::badge("neutral", "Not approved") }}{% endif %}
{% endmacro %}

{% macro billing_status(debtor) %}
{% if debtor.billing_verified_at.is_some() %}{{ ui::badge("success", "Verified") }}
{% else if debtor.billing_email.is_some() %}{{ ui::badge("warning", "Not verified") }}
{% else %}{{ ui::badge("neutral", "None yet") }}{% endif %}
{% endmacro %}

{% macro location(debtor) -%}
{{ debtor.city.as_deref().unwrap_or_default() }}
{%- if debtor.city.is_some() && debtor.state.is_some() %}, {% endif -%}
{{ debtor.state.as_deref().unwrap_or_default() }}
{%- endmacro %}

{% macro name_cell(debtor, link_style) %}
<div class="media">
  {{ parts::grade(debtor.credit_grade) }}
  <div>
    <a class="{{ link_style }}" href="/staff/debtors/{{ debtor.id }}">{{ debtor.name }}</a>
    <small>{{ parts::registration_numbers(debtor.mc_number, debtor.dot_number) }}</small>
  </div>
</div>
{% endmacro %}

{% macro identity_fields(form, name = "", mc_number = "", dot_number = "", city = "", state = "") %}
{{ ui::field(form, "name", "Name", name) }}
<div class="fields">
  {{ ui::field(form, "mcNumber", "MC number", mc_number, is_required = false) }}
  {{ ui::field(form, "dotNumber", "USDOT number", dot_number, is_required = false) }}
  {{ ui::field(form, "city", "City", city, is_required = false) }}
  {{ ui::field(form, "state", "State", state, is_required = false) }}
</div>
{% endmacro %}
