<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %} · Dropline</title>
    <style nonce="{{ nonce }}">{% include "billing/page.css" %}</style>
  </head>
  <body>
    <header class="top">
      <span class="brand">Dropline</span>
      {% block action %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      Questions? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>
    </footer>
  </body>
</html>
