{% extends "mail/base.html" %}
{% block content %}
<h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">Your sign-up code</h1>
<p>Enter this code in the Dropline app within 15 minutes to create the account for <strong>{{ business_name }}</strong>.</p>
{% include "mail/code.html" %}
<p>If you didn’t sign up with this business name, ignore this e-mail and don’t enter or share the code.</p>
{% endblock %}
