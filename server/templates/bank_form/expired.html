{% extends "bank_form/layout.html" %}

{% block content %}
<section class="result">
  <svg class="expired" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/></svg>
  <h1>{{ text.expired_title }}</h1>
  <p>{{ text.expired_body }}</p>
</section>
{% endblock %}
