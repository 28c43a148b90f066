{% extends "staff/base.html" %}
{% import "staff/ui.html" as ui %}

{% block document_title %}{{ title }}{% endblock %}

{% block body %}
<main class="error-page">
  <a class="brand" href="/staff">
    <img src="/staff/assets/logo.svg" width="36" height="36" alt="">
    <span>Milecairn <small>Back office</small></span>
  </a>
  <div class="card empty-state">
    {% if status == 404 %}<span class="tile info">{{ ui::icon("search") }}</span>
    {% else %}<span class="tile error">{{ ui::icon("alert-circle") }}</span>{% endif %}
    <p class="label">Error {{ status }}</p>
    <h1>{{ title }}</h1>
    <p>{{ message }}</p>
    <a class="button primary" href="/staff">Go to the review queue</a>
  </div>
</main>
{% endblock %}
