{% extends "mail/base.html" %}
{% block content %}
<p style="margin: 0 0 4px; color: #5f6672; font-size: 14px">{{ business_name }}</p>
<h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">{{ alert.title }}</h1>
<p style="margin: 0 0 24px">{{ alert.body }}</p>
<p style="margin: 0; padding: 16px; border-radius: 16px; background: #ffefe8; color: #b83200; font-size: 14px; font-weight: 600">Open Dropline and tap the bell to see this alert.</p>
{% endblock %}
{% block footer %}You get this e-mail as an owner of {{ business_name }}. Choose your alerts in the app, under Settings.{% endblock %}
