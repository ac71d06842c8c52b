{% extends "mail/base.html" %}
{% block content %}
<h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">Reset your password</h1>
<p>Enter this code in the Dropline app within 15 minutes to choose a new password.</p>
{% include "mail/code.html" %}
<p>If you didn’t ask for it, ignore this e-mail. Your password stays the same.</p>
{% endblock %}
