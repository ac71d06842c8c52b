{% extends "mobile/base.html" %}
{% block title %}{{ view.headline }} · {{ view.business_name }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/tracking/tracking.css" />
<script type="module" src="/static/tracking/main.js"></script>
{% endblock %}
{% block body %}
<div
  id="map"
  class="map"
  role="img"
  aria-label="Map of your delivery"
  data-tile-url-template="{{ tiles.tile_url_template or '' }}"
  data-min-zoom="{{ tiles.min_zoom }}"
  data-max-zoom="{{ tiles.max_zoom }}"
  {% if not view.markers %}hidden{% endif %}
>
  <div id="tiles"></div>
  <svg class="route"><polyline id="route" /></svg>
  <span class="disc marker" data-marker="pickup" hidden>{{ icon("store", 18) }}</span>
  <span class="disc marker" data-marker="dropOff" hidden>{{ icon("map-pin", 18) }}</span>
  <span class="disc marker" data-marker="courier" hidden>{{ icon("bike", 18) }}</span>
  {% if tiles.tile_url_template %}
  <span class="attribution caption">{{ tiles.attribution }}</span>
  {% endif %}
</div>
<p id="offline" class="banner" data-tone="warning" role="status" hidden>
  {{ icon("wifi-off") }} No connection. Retrying…
</p>
<main
  id="sheet"
  data-markers="{{ view.markers | tojson | forceescape }}"
  {% if view.outcome %}data-is-complete{% endif %}
>
  <header class="row">
    <span class="disc" data-tone="accent" aria-hidden="true">{{ view.business_initials }}</span>
    <div class="grow">
      <p class="caption">{{ "Test order from" if view.is_test else "Your order from" }}</p>
      <strong>{{ view.business_name }}</strong>
    </div>
    <span class="reference">{{ view.reference }}</span>
  </header>

  <section class="{{ 'notice outcome' if view.outcome else 'headline' }}">
    {% if view.outcome %}
    <span class="disc large" data-tone="{{ view.outcome.tone }}">
      {{ icon(view.outcome.icon, 44) }}
    </span>
    {% endif %}
    <h1>{{ view.headline }}</h1>
    <p class="muted">{{ view.description }}</p>
  </section>

  {% if view.pin %}
  <section class="row pin" data-tone="accent">
    <div class="grow">
      <strong>Delivery PIN</strong>
      <p class="caption">Tell the rider when you get your order.</p>
    </div>
    <p class="pin-digits" role="img" aria-label="PIN {{ view.pin }}">
      {% for digit in view.pin %}<span>{{ digit }}</span>{% endfor %}
    </p>
  </section>
  {% endif %}

  {% if view.rider_name %}
  <section class="row panel">
    <span class="disc" data-tone="accent">{{ icon("bike") }}</span>
    <div class="grow">
      <strong>{{ view.rider_name }}</strong>
      <p class="caption">{{ view.rider_caption }}</p>
    </div>
  </section>
  {% endif %}

  {% if view.cash_due %}
  <p class="banner" data-tone="warning">
    {{ icon("banknote") }} Have {{ view.cash_due }} ready in cash
  </p>
  {% endif %}

  <ol class="timeline" aria-label="Progress">
    {% for step in view.steps %}
    <li class="row {{ step.state }}" {% if step.state == "current" %}aria-current="step"{% endif %}>
      <span class="disc">
        {% if step.state == "done" %}{{ icon("check", 12) }}{% endif %}
        {% if step.state == "stopped" %}{{ icon("x", 12) }}{% endif %}
      </span>
      <span class="grow">{{ step.label }}</span>
      {% if step.time %}<time class="caption">{{ step.time }}</time>{% endif %}
    </li>
    {% endfor %}
  </ol>

  <footer class="caption">Tracking by <strong>Dropline</strong></footer>
</main>
{% endblock %}
