{% extends "mobile/base.html" %}
{% from "mobile/notice.html" import notice with context %}
{% block title %}My stops · Dropline{% endblock %}
{% block head %}
<meta name="theme-color" content="#d93a00" />
<link rel="stylesheet" href="/static/portal/portal.css" />
<link rel="stylesheet" href="/static/portal/sheets.css" />
<script type="module" src="/static/portal/main.js"></script>
{% endblock %}
{% block body %}
<noscript><p class="banner" data-tone="warning">Turn on JavaScript to see your stops.</p></noscript>

<div id="loading" role="status" aria-label="Loading your stops">
  <div class="top-bar skeleton-bar"></div>
  <div class="content">
    <div class="card skeleton"><span></span><span></span><span></span><span></span></div>
    <div class="card skeleton"><span></span><span></span><span></span><span></span></div>
  </div>
</div>

{% call notice("link-2-off", "accent", "This link no longer works", id="invalid-link") %}
<p class="muted">It was replaced or turned off. Ask your dispatcher to send you a new one.</p>
{% endcall %}

{% call notice("cloud-off", "danger", "Can’t load your stops", id="load-error") %}
<p class="muted" data-text="cause"></p>
<button id="retry" class="button" type="button">Try again</button>
{% endcall %}

<div id="shift" class="shift" hidden>
  <header class="top-bar">
    <div class="row">
      <span class="disc avatar" data-text="initials" aria-hidden="true"></span>
      <div class="grow">
        <p class="fleet-name" data-text="fleetName"></p>
        <h1 data-text="riderName"></h1>
      </div>
    </div>
    <label class="row shift-control">
      <span class="grow">
        <strong data-text="shiftLabel"></strong>
        <span class="caption" data-text="shiftCaption"></span>
      </span>
      <input id="shift-switch" class="switch" type="checkbox" role="switch" aria-label="On shift" />
    </label>
  </header>

  <main class="content">
    <p class="banner" data-tone="warning" role="status" data-if="offline">
      {{ icon("wifi-off") }} <span data-text="offlineMessage"></span>
    </p>
    <p class="banner" data-tone="danger" role="status" data-if="positionProblem">
      {{ icon("locate-off") }} <span data-text="positionProblem"></span>
    </p>

    <div class="row list-title" data-if="hasStops">
      <h2 class="grow" data-text="stopCount"></h2>
      <span class="muted" data-text="cashTotal"></span>
    </div>
    <fieldset id="stops" aria-label="Your stops" data-if="hasStops"></fieldset>

    {% call notice("package-open", "accent", "No stops right now", id="no-stops") %}
    <p class="muted">Keep this page open. New stops appear here as soon as they’re yours.</p>
    {% endcall %}

    {% call notice("moon", "neutral", "You’re off shift", id="off-shift") %}
    <p class="muted">
      Start your shift to get stops. Your location is shared while this page is open.
    </p>
    <button id="start-shift" class="button" type="button">Start shift</button>
    {% endcall %}
  </main>
</div>

<p id="toast" class="toast" role="status"></p>

{% include "portal/stop_card.html" %}
{% include "portal/sheets.html" %}
{% endblock %}
