{% extends "billing/base.html" %}

{% block title %}Link expired{% endblock %}

{% block content %}
<section>
  <h1>This link has expired</h1>
  <p class="muted">
    Billing links work for one hour. In the Dropline app, go to More, then Billing, and open the
    page again.
  </p>
</section>
{% endblock %}
