{% macro status_chip(invoice) %}
{% set state = "overdue" if invoice.is_overdue(now) else invoice.status.value %}
<span class="chip {{ state }}">{{ state | capitalize }}</span>
{% endmacro %}

{% macro bank_details(reference) %}
<dl class="rows">
  {% for label, value in settings.billing_bank_details.items() %}
  <div><dt>{{ label }}</dt><dd class="selectable">{{ value }}</dd></div>
  {% else %}
  <div><dt>Account details</dt><dd>Ask {{ contact_email }}</dd></div>
  {% endfor %}
  <div><dt>Reference</dt><dd class="selectable">{{ reference }}</dd></div>
</dl>
{% endmacro %}
