{# Parts that show carriers, debtors and invoices on several pages. #}
{% import "staff/ui.html" as ui %}

{% macro invoice_status(status) %}
{% match status %}
{% when crate::invoices::InvoiceStatus::Draft %}{{ ui::badge("neutral", "Draft") }}
{% when crate::invoices::InvoiceStatus::Submitted %}{{ ui::badge("info", "Submitted") }}
{% when crate::invoices::InvoiceStatus::InReview %}{{ ui::badge("warning", "In review") }}
{% when crate::invoices::InvoiceStatus::Approved %}{{ ui::badge("info", "Approved") }}
{% when crate::invoices::InvoiceStatus::Funded %}{{ ui::badge("success", "Funded") }}
{% when crate::invoices::InvoiceStatus::Rejected %}{{ ui::badge("error", "Rejected") }}
{% when crate::invoices::InvoiceStatus::Withdrawn %}{{ ui::badge("neutral", "Withdrawn") }}
{% when crate::invoices::InvoiceStatus::PaidByDebtor %}{{ ui::badge("success", "Paid by debtor") }}
{% endmatch %}
{% endmacro %}

{% macro carrier_status(status, is_closed) %}
{% if is_closed %}{{ ui::badge("neutral", "Closed") }}{% else %}
{% match status %}
{% when crate::carriers::CarrierStatus::Pending %}{{ ui::badge("warning", "Pending") }}
{% when crate::carriers::CarrierStatus::Verified %}{{ ui::badge("success", "Verified") }}
{% when crate::carriers::CarrierStatus::Suspended %}{{ ui::badge("error", "Suspended") }}
{% endmatch %}
{% endif %}
{% endmacro %}

{% macro bank_account_status(status) %}
{% match status %}
{% when crate::bank_accounts::BankAccountStatus::Unverified %}{{ ui::badge("warning", "Not verified") }}
{% when crate::bank_accounts::BankAccountStatus::Verified %}{{ ui::badge("success", "Verified") }}
{% when crate::bank_accounts::BankAccountStatus::Disabled %}{{ ui::badge("error", "Disabled") }}
{% endmatch %}
{% endmacro %}

{% macro grade(credit_grade) %}
{% let letter = credit_grade.as_str() %}
<span role="img" aria-label="Grade {{ letter }}" class="tile
  {% match letter %}{% when "A" %}success{% when "B" %}info{% when "C" %}warning{% when "D" %}error{% else %}neutral{% endmatch %}">
  {%- if letter == "unknown" %}?{% else %}{{ letter }}{% endif -%}
</span>
{% endmacro %}

{% macro registration_numbers(mc_number, dot_number) -%}
<span class="mono">
  {%- if let Some(number) = mc_number %}MC&nbsp;{{ number }}{% else %}No MC{% endif %}
  {%- if let Some(number) = dot_number %} · USDOT&nbsp;{{ number }}{% endif -%}
</span>
{%- endmacro %}

{% macro exposure_text(exposure) -%}
{{ exposure.invoice_count|thousands }} open invoice{{ exposure.invoice_count|pluralize }}
{%- endmacro %}

{% macro invoice_table(invoices, party_heading, amount_heading) %}
{% call ui::table("Invoices") %}
  <thead><tr><th>Invoice</th><th>{{ party_heading }}</th><th>Date</th><th>Status</th><th class="number">{{ amount_heading }}</th></tr></thead>
  <tbody>
    {% for invoice in invoices %}
    <tr>
      <td><a class="row-link mono" href="/staff/invoices/{{ invoice.id }}">{{ invoice.number }}</a><small>{{ invoice.load_ref }}</small></td>
      <td>{{ invoice.party_name }}</td>
      <td class="nowrap">{{ invoice.invoice_date|date }}</td>
      <td>{{ invoice_status(invoice.status) }}</td>
      <td class="number"><strong>{{ invoice.amount_cents|dollars }}</strong></td>
    </tr>
    {% endfor %}
  </tbody>
{% endcall %}
{% endmacro %}
