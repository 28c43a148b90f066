{% extends "staff/entry.html" %}
{% import "staff/ui.html" as ui %}

{% macro code_form(action, label, submit) %}
<form class="form" method="post" action="{{ action }}">
  <input type="hidden" name="email" value="{{ email }}">
  <label class="field">
    <span>{{ label }}</span>
    <input class="mono" name="code" inputmode="numeric" autocomplete="one-time-code" placeholder="000000" required autofocus>
  </label>
  <button class="button primary">{{ submit }}</button>
  <a class="button quiet" href="/staff/sign-in">Start again</a>
</form>
{% endmacro %}

{% block document_title %}Sign in{% endblock %}

{% block content %}
{% if let Some(error) = error %}
  <div role="alert">{% call ui::banner("error") %}{{ error }}{% endcall %}</div>
{% endif %}
{% match step %}
{% when Step::Email %}
  <h1>Sign in to the back office</h1>
  <p class="muted">You will need a code from your e-mail, then one from your authenticator app.</p>
  <form class="form" method="post" action="/staff/sign-in">
    <label class="field">
      <span>Work e-mail</span>
      <input type="email" name="email" value="{{ email }}" autocomplete="username" required autofocus>
    </label>
    <button class="button primary">Send code</button>
  </form>
{% when Step::EmailCode %}
  <h1>Check your e-mail</h1>
  <p class="muted">If <strong>{{ email }}</strong> is a staff address, a six-digit code is on its way. It works for 10 minutes.</p>
  {{ code_form("/staff/sign-in/code", "E-mail code", "Continue") }}
{% when Step::TotpCode %}
  <h1>Open your authenticator app</h1>
  <p class="muted">Enter the six digits that it shows for Milecairn.</p>
  {{ code_form("/staff/sign-in/totp", "Authenticator code", "Sign in") }}
{% endmatch %}
{% endblock %}
