{% from "api_docs/macros.html" import code_panel, field_list with context %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dropline API reference</title>
    <link rel="icon" href="data:," />
    <style>{% include "api_docs/reference.css" %}</style>
  </head>
  <body>
    <nav aria-label="Contents">
      <a class="brand" href="#introduction">
        <svg width="36" height="36" viewBox="0 0 44 44" aria-hidden="true">
          <rect width="44" height="44" rx="12" fill="#ff4700" />
          <path d="M26.5 27.5c-4.4-3.9-6.7-7.3-6.7-10.6a6.7 6.7 0 0 1 13.4 0c0 3.3-2.3 6.7-6.7 10.6ZM12 32.5h15" fill="none" stroke="#fff" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round" />
          <circle cx="26.5" cy="17" r="2.2" fill="#fff" />
          <circle cx="12" cy="32.5" r="2.8" fill="#fff" />
        </svg>
        Dropline API
      </a>
      <div class="links">
        <a href="#introduction">Introduction</a>
        <a href="#guides">Guides</a>
        {% for tag, operations in operations_by_tag.items() %}
        <a href="#{{ tag | lower }}">{{ tag }}</a>
        {% for operation in operations %}
        <a class="nested" href="#{{ operation.id }}"><span class="method {{ operation.method | lower }}">{{ operation.method }}</span>{{ operation.title }}</a>
        {% endfor %}
        {% endfor %}
        <a href="#webhooks">Webhooks</a>
        <a href="#errors">Errors</a>
        <a href="{{ api_url }}/openapi.json">OpenAPI file</a>
      </div>
    </nav>

    <main>
      {% include "api_docs/introduction.html" %}

      <h2 id="guides">Guides</h2>
      <p>In the app, Developers → Integrations shows these samples filled in with your own location.</p>
      {% for guide in guides %}
      <details class="card" id="guide-{{ guide.id }}">
        <summary><strong>{{ guide.title }}</strong> <span>{{ guide.summary }}</span></summary>
        <div class="columns">
          <ol>{% for step in guide.steps %}<li>{{ step }}</li>{% endfor %}</ol>
          {{ code_panel(guide.language, guide.code, guide.language) }}
        </div>
      </details>
      {% endfor %}

      {% for tag, operations in operations_by_tag.items() %}
      <h2 id="{{ tag | lower }}">{{ tag }}</h2>
      {% for operation in operations %}
      <section class="card columns" id="{{ operation.id }}">
        <div>
          <h3>{{ operation.title }}</h3>
          <p class="route"><span class="method {{ operation.method | lower }}">{{ operation.method }}</span>{{ operation.path }}</p>
          <p>{{ format_text(operation.description) }}</p>
          {% if operation.headers %}<h4>Headers</h4>{{ field_list(operation.headers) }}{% endif %}
          {% if operation.query_fields %}<h4>Query</h4>{{ field_list(operation.query_fields) }}{% endif %}
          {% if operation.body_fields %}<h4>Body</h4>{{ field_list(operation.body_fields) }}{% endif %}
          {% if operation.response_fields %}
          <details><summary>Response fields</summary>{{ field_list(operation.response_fields, true) }}</details>
          {% endif %}
        </div>
        <div class="examples">
          {{ code_panel("Request", operation.request_example, "curl") }}
          {% if operation.response_example %}{{ code_panel("Response " ~ operation.status_code, operation.response_example, "json") }}{% endif %}
        </div>
      </section>
      {% endfor %}
      {% endfor %}

      {% include "api_docs/webhooks.html" %}

      <h2 id="errors">Errors</h2>
      <section class="card columns">
        <div>
          <p>Every error is an RFC 9457 problem document. Branch on <code>code</code>, which is stable, and not on <code>detail</code>, which is written for people.</p>
          <p>Repeat a request only after a 429, a 5xx or a timeout, and send the same <code>Idempotency-Key</code>.</p>
          <p>The list also holds the codes of the routes that only the Dropline app calls.</p>
        </div>
        {{ code_panel("Response 422", error_example, "json") }}
      </section>
      <dl class="card fields">
        {% for error in errors %}
        <div id="error-{{ error.code }}">
          <dt><span class="status">{{ error.status }}</span> <code>{{ error.code }}</code></dt>
          <dd><p>{{ format_text(error.description) }}</p></dd>
        </div>
        {% endfor %}
      </dl>
    </main>

    <script>
      for (const button of document.querySelectorAll('.copy')) {
        button.hidden = !navigator.clipboard;
        button.addEventListener('click', async () => {
          await navigator.clipboard.writeText(button.closest('figure').querySelector('code').textContent);
          button.textContent = 'Copied';
          setTimeout(() => (button.textContent = 'Copy'), 2000);
        });
      }
    </script>
  </body>
</html>
