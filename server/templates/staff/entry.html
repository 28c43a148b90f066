{# The frame of the sign-in pages. #}
{% extends "staff/base.html" %}

{% block body %}
<div class="entry">
  <aside class="entry-art">
    <div class="brand">
      <img src="/staff/assets/logo.svg" width="40" height="40" alt="">
      <span>Milecairn <small>Back office</small></span>
    </div>
    <svg viewBox="0 0 600 420" preserveAspectRatio="xMaxYMax slice" fill="none" aria-hidden="true">
      <path d="M700 40C420 70 330 130 420 200s40 150-330 290" stroke="#111f5c" stroke-opacity=".4" stroke-width="76"/>
      <path d="M700 40C420 70 330 130 420 200s40 150-330 290" stroke="#f6c36b" stroke-width="4" stroke-dasharray="22 24" stroke-linecap="round"/>
    </svg>
    <p class="tagline">Delivered this morning.<br>Paid today.</p>
    <p>Review invoices, send payouts and answer carriers before their 2 pm cut-off.</p>
  </aside>
  <main class="stack">{% block content %}{% endblock %}</main>
</div>
{% endblock %}
