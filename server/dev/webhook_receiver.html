<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Webhook receiver</title>
    <style>
      body { max-width: 56rem; margin: 2rem auto; padding: 0 1rem; background: #f8fafc; color: #1a1a1a; font: 16px/1.5 system-ui, sans-serif; }
      section { margin: 1rem 0; padding: 0.5rem 1.5rem 1.5rem; border: 1px solid #eef1f5; border-radius: 24px; background: #fff; }
      button { padding: 0.6rem 1.2rem; border: 0; border-radius: 2rem; background: #eef1f5; font: inherit; cursor: pointer; }
      button[aria-pressed='true'] { background: #d93a00; color: #fff; }
      details { margin-top: 0.75rem; padding-top: 0.75rem; border-top: 1px solid #eef1f5; }
      pre { padding: 1rem; border-radius: 16px; background: #1a1a1a; color: #fff; white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Webhook receiver</h1>
    <p>Add <code>{{ origin }}/hooks/NAME</code> as an endpoint, with any name. Reload to see new requests.</p>
    {% for name, hook in hooks.items() %}
    <section>
      <h2>{{ origin }}/hooks/{{ name }}</h2>
      {% for status_code in (200, 500) %}
      <button data-name="{{ name }}" value="{{ status_code }}" aria-pressed="{{ (hook.answer.status_code == status_code) | lower }}">Answer {{ status_code }}</button>
      {% endfor %}
      {% for request in (hook.requests | reverse | list)[:50] %}
      <details>
        <summary>{{ request.received_at.strftime('%H:%M:%S UTC') }} · {{ request.get_event_type() }} · answered {{ request.status_code }}</summary>
        <pre>POST {{ request.path }}
{% for header, value in request.headers.items() %}{{ header }}: {{ value }}
{% endfor %}
{{ request.body }}</pre>
      </details>
      {% else %}
      <p>Nothing has arrived yet.</p>
      {% endfor %}
    </section>
    {% endfor %}
    <script>
      for (const button of document.querySelectorAll('button')) {
        button.addEventListener('click', async () => {
          const body = JSON.stringify({ statusCode: Number(button.value) });
          await fetch(`/hooks/${encodeURIComponent(button.dataset.name)}`, { method: 'PUT', body });
          location.reload();
        });
      }
    </script>
  </body>
</html>
