{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block back %}{{ ui::back_link("/staff/imports", "Imports") }}{% endblock %}

{% block subtitle %}
{{ import.get_kind_label() }} · {{ import.created_at|time }} · {{ import.staff_name.as_deref().unwrap_or("Command line") }}
{% endblock %}

{% block actions %}
{% if !skipped_rows.is_empty() %}
  <a class="button" href="/staff/imports/{{ import.id }}/skipped.csv">{{ ui::icon("download") }} Skipped rows as CSV</a>
{% endif %}
{% endblock %}

{% block content %}
<div class="grid">
  {{ ui::stat("Added", import.added_count|thousands) }}
  {{ ui::stat("Changed", import.changed_count|thousands) }}
  {{ ui::stat("Unchanged", import.unchanged_count|thousands) }}
  {{ ui::stat("Skipped", import.skipped_count|thousands) }}
</div>
{% for note in import.notes %}{% call ui::banner("info") %}{{ note }}{% endcall %}{% endfor %}

{% if skipped_rows.is_empty() %}
  {% call ui::card() %}{{ ui::empty_state("checkmark-circle", "No row was skipped", "The whole file was read.") }}{% endcall %}
{% else %}
  {% call ui::card("Skipped rows") %}
    {% if import.skipped_count > skipped_rows.len() as i64 %}
      <p class="muted">These are the first {{ skipped_rows.len() }}. The CSV file lists up to 10,000.</p>
    {% endif %}
    {% call ui::table("Skipped rows") %}
      <thead><tr><th>Row</th><th class="wide">Cause</th></tr></thead>
      <tbody>
        {% for row in skipped_rows %}<tr><td class="mono">{{ row.row_number }}</td><td>{{ row.cause }}</td></tr>{% endfor %}
      </tbody>
    {% endcall %}
  {% endcall %}
{% endif %}
{% endblock %}
