<!doctype html>
{# Mail clients need tables and inline styles. #}
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #f4f6fb;">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; color: #1e2538; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; word-wrap: break-word;">
  <tr><td style="padding: 0 24px 16px; color: #00338d; font-size: 22px; font-weight: 700;">Handsel</td></tr>
  <tr><td style="padding: 24px 24px 8px; border: 1px solid #e2e6ef; border-radius: 16px; background: #ffffff;">
    <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 28px;">{{ subject }}</h1>
    {% for paragraph in paragraphs %}
    <div style="margin-bottom: 16px;">
      {% for line in paragraph %}
      {% if line.type == "code" %}
      <div style="padding: 16px 0; border-radius: 14px; background: #e6ecf9; color: #00338d; font-size: 32px; font-weight: 700; line-height: 40px; letter-spacing: 8px; text-align: center;">{{ line.text }}</div>
      {% elif line.type == "app_link" %}
      <a href="{{ line.text }}" style="display: block; margin-top: 8px; padding: 12px 16px; border-radius: 14px; background: #00338d; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none;">{% if language == "es" %}Abrir en Handsel{% else %}Open in Handsel{% endif %}</a>
      {% else %}
      <div>{{ line.text }}</div>
      {% endif %}
      {% endfor %}
    </div>
    {% endfor %}
  </td></tr>
  <tr><td style="padding: 16px 24px; color: #5b6478; font-size: 14px;">
    <a href="{{ public_url }}/support" style="color: #5b6478;">{% if language == "es" %}Soporte{% else %}Support{% endif %}</a> ·
    <a href="{{ public_url }}/privacy" style="color: #5b6478;">{% if language == "es" %}Privacidad{% else %}Privacy{% endif %}</a>
  </td></tr>
</table>
</body>
</html>
