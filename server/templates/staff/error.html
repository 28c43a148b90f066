{% extends "staff/entry.html" %}

{% block document_title %}{{ title }}{% endblock %}

{% block content %}
<p class="label">Error {{ status }}</p>
<h1>{{ title }}</h1>
<p class="muted">{{ message }}</p>
<a class="button primary" href="/staff">Go to the review queue</a>
{% endblock %}
