{% extends "mail/base.html" %}
{% block content %}
<p>Enter this code in the Dropline app within 15 minutes to choose a new password.</p>
{% include "mail/code.html" %}
<p>If you didn’t ask for it, ignore this e-mail. Your password stays the same.</p>
{% endblock %}
