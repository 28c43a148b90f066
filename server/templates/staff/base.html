<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block document_title %}{% endblock %} · Milecairn back office</title>
    <link rel="icon" href="/staff/assets/logo.svg">
    <link rel="stylesheet" href="/staff/assets/console.css">
    <script type="module" src="/staff/assets/console.js"></script>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
