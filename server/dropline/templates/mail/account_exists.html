{% extends "mail/base.html" %}
{% block content %}
<h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">You already have an account</h1>
<p>Someone tried to sign up for Dropline with this e-mail address, which already has an account.</p>
<p>If that was you, sign in instead, or tap “Forgot password?” in the app. Otherwise, ignore this e-mail. Your account has not changed.</p>
{% endblock %}
