{% extends "mail/base.html" %}
{% block content %}
<h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">Join your team</h1>
<p>{{ inviter }} invited you to join <strong>{{ business_name }}</strong> on Dropline, with the {{ role }} role.</p>
{% include "mail/code.html" %}
<p>Open the Dropline app, tap “Join a team”, and enter this e-mail address and the code within 7 days.</p>
{% endblock %}
