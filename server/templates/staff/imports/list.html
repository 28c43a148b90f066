{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}
{% import "staff/imports/parts.html" as parts %}

{% block subtitle %}CSV or Excel, up to 100 MB. A bad row is skipped and named, and importing a file twice changes nothing.{% endblock %}

{% block content %}
<div class="grid">
  {% for kind in ImportKind::ALL %}
  {% let (icon_name, description) = Self::describe_kind(kind) %}
  <section class="card import-kind">
    <span class="tile info">{{ ui::icon(icon_name) }}</span>
    <div><h2>{{ kind.get_label() }}</h2><p class="muted">{{ description }}</p></div>
    <button type="button" class="button" data-opens="upload-{{ kind }}" aria-label="Import {{ kind.get_label() }}">Import</button>
    {{ parts::upload_dialog(kind, description) }}
  </section>
  {% endfor %}
</div>

{% call ui::card("Past imports") %}
{% if imports.items.is_empty() %}
  {{ ui::empty_state("cloud-upload", "No imports yet", "Each import leaves a report of the rows that it added, changed and skipped.") }}
{% else %}
  {% call ui::table("Past imports") %}
    <thead>
      <tr>
        <th>File</th><th>Imported</th>
        <th class="number">Added</th><th class="number">Changed</th><th class="number">Unchanged</th><th class="number">Skipped</th>
      </tr>
    </thead>
    <tbody>
      {% for import in imports.items %}
      <tr>
        <td><a class="row-link" href="/staff/imports/{{ import.id }}">{{ import.file_name }}</a><small>{{ import.get_kind_label() }}</small></td>
        <td>{{ import.created_at|time }}<small>{{ import.staff_name.as_deref().unwrap_or("Command line") }}</small></td>
        <td class="number">{{ import.added_count|thousands }}</td>
        <td class="number">{{ import.changed_count|thousands }}</td>
        <td class="number">{{ import.unchanged_count|thousands }}</td>
        <td class="number">{% if import.skipped_count > 0 %}{{ ui::badge("warning", import.skipped_count|thousands) }}{% else %}0{% endif %}</td>
      </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endif %}
{% endcall %}
{{ ui::pagination(imports.next_cursor) }}
{% endblock %}
