{% extends "mobile/base.html" %}
{% from "mobile/notice.html" import notice with context %}
{% block title %}Track your order{% endblock %}
{% block body %}
{% if status_code == 410 %}
{% call notice("clock", "neutral", "This link has expired") %}
<p class="muted">
  Tracking ends 24 hours after a delivery is finished. For questions about your order, contact the
  shop.
</p>
{% endcall %}
{% elif status_code == 404 %}
{% call notice("package-search", "accent", "We can’t find this delivery") %}
<p class="muted">Check that you opened the whole link, or ask the shop to send it again.</p>
{% endcall %}
{% else %}
{% call notice("cloud-alert", "danger", "Tracking isn’t available right now") %}
<p class="muted">This doesn’t affect your delivery. Try again in a moment.</p>
<a class="button" href="">Try again</a>
{% endcall %}
{% endif %}
{% endblock %}
