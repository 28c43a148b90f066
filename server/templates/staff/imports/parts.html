{# Opened by a button with `data-opens="upload-<kind>"`. #}
{% macro upload_dialog(kind, description) %}
<dialog id="upload-{{ kind }}" aria-label="{{ kind.get_label() }}">
  <form class="form" method="post" action="/staff/imports/{{ kind }}" enctype="multipart/form-data">
    <h2>{{ kind.get_label() }}</h2>
    <p class="muted">{{ description }}</p>
    <label class="field"><span>File</span><input type="file" name="file" data-max-megabytes="100" required></label>
    <label class="progress"><progress></progress>Importing. Keep this page open until the report shows.</label>
    <div class="row end">
      <button type="button" class="button quiet" data-closes>Cancel</button>
      <button class="button primary">Import file</button>
    </div>
  </form>
</dialog>
{% endmacro %}
