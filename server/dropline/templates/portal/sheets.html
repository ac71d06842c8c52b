{% macro sheet(id, title, submit_label) %}
<dialog id="{{ id }}" class="sheet" aria-labelledby="{{ id }}-title">
  <form novalidate>
    <header class="row">
      <div class="grow">
        <h2 id="{{ id }}-title">{{ title }}</h2>
        <p class="muted" data-text="subject"></p>
      </div>
      <button class="button close" type="button" aria-label="Close">{{ icon("x") }}</button>
    </header>
    <div class="fields">{{ caller() }}</div>
    <footer>
      <p class="banner" data-tone="danger" role="alert" data-error="form" hidden></p>
      <button class="button" type="submit">{{ submit_label }}</button>
    </footer>
  </form>
</dialog>
{% endmacro %}

{% macro field(name, label, condition=none) %}
<div class="field" {% if condition %}data-if="{{ condition }}"{% endif %}>
  <label for="{{ name }}">{{ label }}</label>
  {{ caller() }}
  <p id="{{ name }}-error" class="field-error" role="alert" data-error="{{ name }}" hidden></p>
</div>
{% endmacro %}

{% call sheet("deliver-sheet", "Finish delivery", "Confirm delivery") %}
{% call field("pin", "Customer’s 4-digit PIN", "requiresPin") %}
<input
  id="pin"
  name="pin"
  class="pin-input"
  inputmode="numeric"
  maxlength="4"
  autocomplete="off"
  placeholder="––––"
/>
{% endcall %}
{% call field("codCollected", "Cash collected", "hasCash") %}
<input id="codCollected" name="codCollected" inputmode="decimal" maxlength="12" autocomplete="off" />
<p class="caption" data-text="cashHint"></p>
{% endcall %}
{% call field("recipientName", "Received by") %}
<input
  id="recipientName"
  name="recipientName"
  maxlength="120"
  autocomplete="off"
  autocapitalize="words"
/>
{% endcall %}
{% call field("file", "Photo (optional)") %}
<div class="row photo-picker">
  <img id="photo-preview" alt="Your photo" hidden />
  {{ icon("camera") }}
  <span class="grow" data-text="photoLabel"></span>
  <input id="file" name="file" type="file" accept="image/*" capture="environment" />
</div>
{% endcall %}
{% endcall %}

{% call sheet("fail-sheet", "What went wrong?", "Mark as failed") %}
<div class="choices" role="radiogroup" aria-label="Reason">
  {% for value, label in [
    ("customer_unavailable", "Customer unavailable"),
    ("wrong_address", "Wrong address"),
    ("customer_refused", "Customer refused it"),
    ("payment_problem", "Payment problem"),
    ("damaged", "Order damaged"),
    ("other", "Something else"),
  ] %}
  <label class="row">
    <span class="grow">{{ label }}</span>
    <input type="radio" name="failReason" value="{{ value }}" />
  </label>
  {% endfor %}
</div>
{% call field("failNote", "Note for the dispatcher (optional)") %}
<input id="failNote" name="failNote" maxlength="500" autocomplete="off" />
{% endcall %}
{% endcall %}

{% call sheet("decline-sheet", "Decline this job?", "Decline job") %}
<p>It goes to the next courier, and you won’t be offered it again.</p>
{% endcall %}

{% call sheet("end-shift-sheet", "End your shift?", "End shift") %}
<p data-text="consequence"></p>
{% endcall %}
