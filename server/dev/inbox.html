<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta http-equiv="refresh" content="2" />
  <title>Handsel inbox</title>
  <style>
    body { display: grid; grid-template-columns: 3fr 2fr; gap: 32px; max-width: 1040px; margin: 32px auto; padding: 0 16px; background: #f4f6fb; color: #1e2538; font: 15px/1.4 system-ui; overflow-wrap: anywhere; }
    article { margin: 12px 0; padding: 16px; border-radius: 16px; background: #fff; }
    h2 { margin: 0; font-size: 17px; }
    pre { white-space: pre-wrap; font: inherit; }
    small { color: #5b6478; }
  </style>
  <section>
    <h1>Captured mail</h1>
    {% for email in emails %}
    <article>
      <small>To {{ email.recipient }}</small>
      <h2>{{ email.subject }}</h2>
      <pre>{{ email.body }}</pre>
      <small>{{ email.attachments|join:", " }}</small>
    </article>
    {% empty %}
    <p>No mail yet.</p>
    {% endfor %}
  </section>
  <section>
    <h1>Captured pushes</h1>
    {% for push in pushes %}
    <article>
      <small>To {{ push.recipient }} ({{ push.token|truncatechars:18 }})</small>
      <h2>{{ push.title }}</h2>
      <pre>{{ push.body }}</pre>
      <small>Opens {{ push.data.path }}</small>
    </article>
    {% empty %}
    <p>No pushes yet.</p>
    {% endfor %}
  </section>
</html>
