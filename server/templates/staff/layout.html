{# The frame of every signed-in page. Its template struct has a `shell` field. #}
{% extends "staff/base.html" %}
{% import "staff/ui.html" as ui %}

{% block document_title %}{{ shell.title }}{% endblock %}

{% block body %}
<a class="skip-link" href="#content">Skip to content</a>
<div class="shell">
  <aside class="sidebar">
    <a class="brand" href="/staff">
      <img src="/staff/assets/logo.svg" width="36" height="36" alt="">
      <span>Milecairn <small>Back office</small></span>
    </a>
    <nav aria-label="Sections">
      {% for entry in shell.navigation %}
        {% if let Some(heading) = entry.heading %}<div class="label">{{ heading }}</div>{% endif %}
        <a href="{{ entry.path }}" {% if entry.section == shell.section %}aria-current="page"{% endif %}>
          {{ ui::icon(entry.icon) }} {{ entry.label }}
          {% if let Some(count) = shell.format_count(entry) %}<span class="count">{{ count }}</span>{% endif %}
        </a>
      {% endfor %}
    </nav>
    <form class="account" method="post" action="/staff/sign-out">
      <span class="avatar" aria-hidden="true">{{ shell.staff.get_initials() }}</span>
      <strong>{{ shell.staff.name }}</strong>
      <button class="button quiet small" aria-label="Sign out" title="Sign out">{{ ui::icon("log-out") }}</button>
    </form>
  </aside>

  <main class="page" id="content">
    <header class="page-header">
      <div>
        {% block back %}{% endblock %}
        <div class="row"><h1>{{ shell.title }}</h1>{% block status %}{% endblock %}</div>
        <p class="subtitle">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="row">{% block actions %}{% endblock %}</div>
    </header>
    {% if shell.has_failed_reconciliation() %}
      {% call ui::banner("error") %}
        <strong>The last reconciliation failed.</strong> <a href="/staff/reconciliation">See what does not add up</a>
      {% endcall %}
    {% endif %}
    {% if shell.stale_transfer_count > 0 %}
      {% call ui::banner("error") %}
        <strong>{% if shell.stale_transfer_count == 1 %}A wire or instant payment has{% else %}{{ shell.stale_transfer_count }} wires or instant payments have{% endif %} had no reference for over an hour.</strong>
        The carrier may be unpaid. <a href="/staff/payouts#started">See started payments</a>
      {% endcall %}
    {% endif %}
    {% if let Some(notice) = shell.flash.notice %}
      <div role="status">{% call ui::banner("success") %}{{ notice }}{% endcall %}</div>
    {% endif %}
    {% if let Some(form) = shell.flash.rejected_form %}
      <div role="alert">{% call ui::banner("error") %}{{ form.message }}{% endcall %}</div>
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
