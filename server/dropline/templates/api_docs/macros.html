{% macro code_panel(title, code, language) %}
<figure class="panel">
  <figcaption>{{ title }}<button type="button" class="copy">Copy</button></figcaption>
  <pre tabindex="0"><code>{{ highlight_code(code, language) }}</code></pre>
</figure>
{% endmacro %}

{% macro field_list(fields, is_response=false) %}
<dl class="fields">
  {% for field in fields %}
  <dt>
    <code>{{ field.name }}</code>
    <span>{{ field.type }}{{ " or null" if is_response and field.is_nullable else "" }}</span>
    {% if not is_response %}
    {% for constraint in field.constraints %}<span>· {{ constraint }}</span> {% endfor %}
    {% if field.is_required %}<span class="required">Required</span>{% endif %}
    {% endif %}
  </dt>
  <dd>
    {% if field.description %}<p>{{ format_text(field.description) }}</p>{% endif %}
    {% if field.enum_values %}
    <p>{% for value in field.enum_values %}<code>{{ value }}</code> {% endfor %}</p>
    {% endif %}
    {% if field.children %}
    <details><summary>Fields of {{ field.name }}</summary>{{ field_list(field.children, is_response) }}</details>
    {% endif %}
  </dd>
  {% endfor %}
</dl>
{% endmacro %}
