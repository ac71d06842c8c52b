{% from "api_docs/macros.html" import code_panel, field_list with context %}
<h2 id="webhooks">Webhooks</h2>
<section class="card columns">
  <div>
    <h3>Events</h3>
    <p>Add an https endpoint under Developers → Webhooks. It gets one POST for each event that you choose.</p>
    <dl class="fields">
      {% for type, description in events.items() %}
      <dt><code>{{ type }}</code></dt>
      <dd><p>{{ format_text(description) }}</p></dd>
      {% endfor %}
    </dl>
    <details><summary>Fields of an event</summary>{{ field_list(event_fields, true) }}</details>
  </div>
  <div class="examples">{{ code_panel("Event", event_example, "json") }}</div>
</section>
<section class="card columns">
  <div>
    <h3>Signatures</h3>
    <p>Requests follow Standard Webhooks, so its libraries verify them. Pass the body exactly as it arrived.</p>
    <p>Without a library, compare <code>Dropline-Signature</code> with <code>sha256=</code> and the hex HMAC-SHA256 of the body, keyed by the secret’s text.</p>
    <p>For 24 hours after you rotate a secret, both signature headers carry one value for each secret, separated by a space.</p>
  </div>
  <div class="examples">{{ code_panel("Python", verification_sample, "python") }}</div>
</section>
<section class="card">
  <h3>Retries and order</h3>
  <p>Only a 2xx answer within 10 seconds counts, and redirects are not followed. A failed event is retried after 1 minute, 5 minutes, 30 minutes, 2 hours and 12 hours. Three days after an event has used all its retries, with no success since, the endpoint is turned off and the owner is told.</p>
  <p>Events are kept for 30 days, also while an endpoint is off, and you can replay them from the app.</p>
  <p>An event can arrive twice, or out of order. Skip an <code>id</code> that you have handled, and keep the <code>data</code> with the highest <code>version</code>.</p>
</section>
