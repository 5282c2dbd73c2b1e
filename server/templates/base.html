<!doctype html>
<html lang="{{ text.language_code }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Hindworth</title>
    <link rel="icon" href="/static/app-mark.svg" />
    <link rel="stylesheet" href="/static/site.css" />
    {% block metadata %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <img src="/static/app-mark.svg" width="36" height="36" alt="" />
      Hindworth
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer class="site-footer">
      <p>{{ text.disclaimer }}</p>
      {% block footer_links %}{% endblock %}
    </footer>
  </body>
</html>
