<!doctype html>
<html lang="{{ text.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ text.title }} · Milecairn</title>
    <link rel="icon" href="/staff/assets/logo.svg">
    <link rel="stylesheet" href="/bank-form/style.css">
  </head>
  <body>
    <main>
      <header><img src="/staff/assets/logo.svg" width="36" height="36" alt="">Milecairn</header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
