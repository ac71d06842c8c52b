{% macro notice(icon_name, tone, title, id=none) %}
<section class="notice" {% if id %}id="{{ id }}" hidden{% endif %}>
  <span class="disc large" data-tone="{{ tone }}">{{ icon(icon_name, 44) }}</span>
  <h2>{{ title }}</h2>
  {{ caller() }}
</section>
{% endmacro %}
