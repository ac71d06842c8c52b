<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{ subject }}</title>
  </head>
  {# Mail clients drop style sheets, so the layout is a table with inline styles. #}
  <body style="margin: 0; padding: 32px 16px; background: #f8fafc; color: #1a1a1a; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 20px 32px; border-radius: 24px 24px 0 0; background: #d93a00; color: #ffffff; font-size: 20px; font-weight: 700">Dropline</td>
      </tr>
      <tr>
        <td style="padding: 32px; border: 1px solid #eef1f5; border-top: 0; border-radius: 0 0 24px 24px; background: #ffffff; font-size: 16px; line-height: 24px">
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 32px; color: #5f6672; font-size: 12px; line-height: 18px">
          {% block footer %}Dropline. Every delivery, in one place.{% endblock %}
        </td>
      </tr>
    </table>
  </body>
</html>
