{% extends "billing/base.html" %}
{% from "billing/macros.html" import bank_details, status_chip with context %}

{% block title %}Payment method{% endblock %}

{% block content %}
<section>
  <h1>Pay by bank transfer</h1>
  <p class="muted">
    Each invoice is due {{ payment_term_days }} days after we issue it. We mark it paid when your
    transfer arrives.
  </p>
  {{ bank_details(open_invoices | map(attribute="number") | join(", ") or "Your invoice number") }}
</section>

<section>
  <h2>To pay</h2>
  {% if open_invoices %}
  <table>
    <tbody>
      {% for invoice in open_invoices %}
      <tr>
        <td>
          <a href="{{ create_invoice_url(invoice.id) }}">{{ invoice.number }}</a>
          {{ status_chip(invoice) }}
          <div class="muted">Due {{ format_date(invoice.due_at) }}</div>
        </td>
        <td>{{ format_amount(invoice.amount) }}</td>
      </tr>
      {% endfor %}
    </tbody>
    <tfoot>
      <tr><th scope="row">Total</th><td>{{ format_amount(open_invoices | sum(attribute="amount")) }}</td></tr>
    </tfoot>
  </table>
  {% else %}
  <p class="muted">Nothing. You have no open invoices.</p>
  {% endif %}
</section>

<section>
  <h2>Billing details</h2>
  <dl class="rows">
    <div><dt>Business</dt><dd>{{ partner.name }}</dd></div>
    <div><dt>Country</dt><dd>{{ country_name }}</dd></div>
    <div><dt>Plan</dt><dd>{{ plan.name }}, {{ format_amount(plan.get_price(partner.currency)) }} a month</dd></div>
    <div><dt>Renews</dt><dd>{{ format_date(subscription.period_end) }}</dd></div>
    <div><dt>Owners</dt><dd>{{ owner_emails | join(", ") }}</dd></div>
  </dl>
  <p class="muted">Change the business name under Settings in the app, and the owners under Team.</p>
</section>
{% endblock %}
