<header id="introduction">
  <h1>API reference</h1>
  <p>Create deliveries from your website, app, POS or ERP, and hear about every change.</p>
  <p class="route">{{ api_url }}</p>
</header>
<div class="topics">
  <section class="card">
    <h2>Authentication</h2>
    <p>Create a key under Developers in the app, and send it as <code>Authorization: Bearer dl_live_…</code>. Keep it on a server, never in a browser or a mobile app.</p>
  </section>
  <section class="card">
    <h2>Sandbox</h2>
    <p>A <code>dl_test_</code> key sees only test deliveries, which are never dispatched or billed. It can step them through every status, in any mode, with real webhooks.</p>
  </section>
  <section class="card">
    <h2>Idempotency</h2>
    <p>Send an <code>Idempotency-Key</code> header when you create deliveries. For 24 hours a repeat returns the first result, and the same key with another body answers 409.</p>
  </section>
  <section class="card">
    <h2>Rate limit</h2>
    <p>Each key may send {{ rate_limit }} requests a second. Past that, the answer is 429 with <code>Retry-After</code>. A JSON body may have 2 MB.</p>
  </section>
  <section class="card">
    <h2>Lists and values</h2>
    <p>A list is <code>{items, nextCursor}</code>. Pass <code>nextCursor</code> as <code>cursor</code> for the next page. Money is a decimal string, and times are ISO 8601 with an offset.</p>
  </section>
  <section class="card">
    <h2>Request ids</h2>
    <p>Every response has a <code>Request-Id</code> header. The app’s request log shows your last 200 calls with their id, status and error code.</p>
  </section>
</div>
