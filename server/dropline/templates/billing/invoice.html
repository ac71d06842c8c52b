{% extends "billing/base.html" %}
{% from "billing/macros.html" import bank_details, status_chip with context %}

{% block title %}Invoice {{ invoice.number }}{% endblock %}

{% block action %}
<button id="print" type="button">Print or save PDF</button>
<script nonce="{{ nonce }}">
  document.getElementById('print').addEventListener('click', () => window.print());
</script>
{% endblock %}

{% block content %}
<section>
  <div class="spread">
    <h1>Invoice {{ invoice.number }}</h1>
    {{ status_chip(invoice) }}
  </div>
  <p class="amount">{{ format_amount(invoice.amount) }}</p>
  <p class="muted">
    Issued {{ format_date(invoice.issued_at) }} ·
    {% if invoice.status == "open" %}due {{ format_date(invoice.due_at) }}
    {% elif invoice.status == "paid" %}paid {{ format_date(invoice.closed_at) }}
    {% else %}voided {{ format_date(invoice.closed_at) }}, nothing to pay
    {% endif %}
  </p>

  <dl class="parties">
    <div>
      <dt>From</dt>
      <dd><strong>{{ settings.billing_company_name }}</strong></dd>
      <dd class="muted address">{{ settings.billing_company_address }}</dd>
    </div>
    <div>
      <dt>Billed to</dt>
      <dd><strong>{{ invoice.partner_name }}</strong></dd>
      <dd class="muted">{{ country_name }}</dd>
    </div>
  </dl>

  <table>
    <thead>
      <tr><th scope="col">Description</th><th scope="col">Amount</th></tr>
    </thead>
    <tbody>
      {% for line in invoice.lines %}
      <tr>
        <td>
          <strong>{{ line.description }}{% if line.kind == "delivery_fees" %} × {{ "{:,}".format(line.quantity) }}{% endif %}</strong>
          <div class="muted">{{ format_date(line.period_start) }} – {{ format_date(line.period_end) }}</div>
        </td>
        <td>{{ format_amount(line.amount) }}</td>
      </tr>
      {% endfor %}
    </tbody>
    <tfoot>
      <tr><th scope="row">Total</th><td>{{ format_amount(invoice.amount) }}</td></tr>
    </tfoot>
  </table>
</section>

{% if invoice.status == "open" %}
<section class="unbroken">
  <h2>Pay by bank transfer</h2>
  <p class="muted">We mark the invoice paid when your transfer arrives.</p>
  {{ bank_details(invoice.number) }}
</section>
{% endif %}

{% if deliveries %}
<section>
  <h2>Platform deliveries</h2>
  {% if delivery_count > deliveries | length %}
  <p class="muted">
    The first {{ deliveries | length }} of {{ "{:,}".format(delivery_count) }}. The export in
    Analytics shows the invoice of every delivery.
  </p>
  {% endif %}
  <table class="compact">
    <thead>
      <tr><th scope="col">Reference</th><th scope="col">Finished</th><th scope="col">Fee</th></tr>
    </thead>
    <tbody>
      {% for delivery in deliveries %}
      <tr>
        <td>{{ delivery.reference }}{% if delivery.status == "failed" %} <span class="muted">(failed)</span>{% endif %}</td>
        <td class="muted">{{ format_date(delivery.completed_at) }}</td>
        <td>{{ format_amount(delivery.fee_final) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endif %}
{% endblock %}
