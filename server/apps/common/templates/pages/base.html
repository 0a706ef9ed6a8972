<!doctype html>
<html lang="{{ LANGUAGE_CODE }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Handsel</title>
  <style>
    :root { color-scheme: light dark; --background: #f4f6fb; --surface: #fff; --border: #e2e6ef; --text: #1e2538; --muted: #5b6478; --primary: #00338d; --fill: #00338d; --tint: #e6ecf9; --success: #05704e; --danger: #bd2222; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #101524; --surface: #1e2538; --border: #2c3550; --text: #f4f6fb; --muted: #a0a8c1; --primary: #62b2ff; --fill: #0b6bd9; --tint: #1b3157; --success: #3ddba0; --danger: #ff8a8a; }
    }
    * { box-sizing: border-box; }
    body { max-width: 640px; margin: 0 auto; padding: 24px 16px 48px; background: var(--background); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
    header { display: flex; align-items: center; gap: 12px; margin-bottom: 24px; font-size: 22px; font-weight: 700; }
    main { padding: 24px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
    h1 { margin: 0 0 8px; font-size: 26px; line-height: 32px; }
    h2 { margin: 32px 0 8px; font-size: 17px; }
    h2 + p { margin-top: 0; }
    main > :last-child { margin-bottom: 0; }
    footer { display: flex; flex-wrap: wrap; justify-content: center; margin-top: 16px; font-size: 14px; }
    footer a { padding: 12px 10px; color: var(--muted); }
    a { color: var(--primary); }
    label { display: block; margin: 16px 0 4px; font-size: 14px; font-weight: 600; }
    input[type="email"], input[type="text"] { width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid var(--muted); border-radius: 12px; background: none; color: inherit; font: inherit; }
    .steps { margin: 0 0 20px; padding: 0; list-style: none; counter-reset: step; }
    .steps li { display: flex; gap: 12px; margin-top: 12px; counter-increment: step; }
    .steps li::before { flex: none; width: 28px; height: 28px; border-radius: 50%; background: var(--tint); color: var(--primary); font-size: 14px; font-weight: 700; line-height: 28px; text-align: center; content: counter(step); }
    .muted { color: var(--muted); }
    .error { color: var(--danger); }
    .button { display: block; width: 100%; margin-top: 12px; padding: 14px 16px; border: 0; border-radius: 14px; background: var(--fill); color: #fff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
    .button.secondary { background: var(--tint); color: var(--primary); }
  </style>
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <svg width="44" height="44" viewBox="0 0 96 96" aria-hidden="true"><rect width="96" height="96" rx="24" fill="#00338d"/><path d="M32 22h32a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14H44L29 77V66a14 14 0 0 1-11-14V36a14 14 0 0 1 14-14z" fill="#fff"/><path d="M29 52c7-3 14-19 10-19s-4 21 1 21c4 0 5-10 9-10 3 0 2 8 6 8 3 0 7-3 12-7" fill="none" stroke="#0087ff" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/></svg>
    Handsel
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    {% if LANGUAGE_CODE == "es" %}
    <a href="/app">Descargar la app</a><a href="/verify">Verificar un documento</a><a href="/support">Soporte</a>
    <a href="/terms">Condiciones</a><a href="/privacy">Privacidad</a><a href="/delete-account">Eliminar una cuenta</a>
    {% else %}
    <a href="/app">Get the app</a><a href="/verify">Verify a document</a><a href="/support">Support</a>
    <a href="/terms">Terms</a><a href="/privacy">Privacy</a><a href="/delete-account">Delete an account</a>
    {% endif %}
  </footer>
</body>
</html>
