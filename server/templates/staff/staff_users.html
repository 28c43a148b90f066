{% extends "staff/layout.html" %}
{% import "staff/ui.html" as ui %}

{% block subtitle %}An operator adds an account on the server with <code>milecairn create-staff-user</code>.{% endblock %}

{% block content %}
{% call ui::card() %}
{% call ui::table("Staff") %}
  <thead><tr><th>Name</th><th>Status</th><th>Added</th><th>Last signed in</th><th class="number">Actions</th></tr></thead>
  <tbody>
    {% for user in users %}
    <tr>
      <td><strong>{{ user.name }}</strong><small>{{ user.email }}</small></td>
      <td>{% if user.is_active %}{{ ui::badge("success", "Active") }}{% else %}{{ ui::badge("neutral", "Deactivated") }}{% endif %}</td>
      <td>{{ user.created_at|time }}</td>
      <td>{% if let Some(signed_in_at) = user.last_signed_in_at %}{{ signed_in_at|time }}{% else %}Never{% endif %}</td>
      <td class="number">
        {% if user.is_active && user.id != shell.staff.id %}
          {% call(_form) ui::dialog("/staff/users/{}/deactivate"|format(user.id), "Deactivate", "Deactivate {}?"|format(user.name), "Deactivate account", "danger small") %}
            <p>They are signed out at once and cannot sign in again. Their entries stay in the audit log.</p>
          {% endcall %}
        {% endif %}
        <a class="button small" href="/staff/audit?actor={{ user.id }}">Activity</a>
      </td>
    </tr>
    {% endfor %}
  </tbody>
{% endcall %}
{% endcall %}
{% endblock %}
