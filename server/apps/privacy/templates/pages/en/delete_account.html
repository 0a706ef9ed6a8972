{% extends "pages/legal_base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
{% if step == "done" %}
<h1>Your account was deleted</h1>
<p class="muted">Every device is signed out. You can sign up again with the same address, and you will start with an empty account.</p>
{% else %}
<h1>Delete your account</h1>
<form method="post">
  {% csrf_token %}
  {% if step == "code" %}
  <p class="muted">We sent an e-mail to {{ form.email.value }}. If an account signs in with that address, the e-mail has a 6-digit code that works for 10 minutes.</p>
  {{ form.email.as_hidden }}{{ form.challenge_id.as_hidden }}
  <label for="code">Code</label>
  <input id="code" name="code" type="text" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  {% else %}
  <p class="muted">This can’t be undone. To keep a copy, first export your data in the app, under Profile.</p>
  <label for="email">The e-mail you sign in with</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ form.email.value|default:'' }}" required>
  {% endif %}
  {% if error or form.errors %}
  <p class="error" role="alert">
    {% if error.code == "wrong_code" %}That code is wrong. {{ error.params.count }} tr{{ error.params.count|pluralize:"y,ies" }} left.
    {% elif error.code == "code_expired" %}That code has expired. Ask for a new one.
    {% elif error.code == "code_locked" %}Too many wrong codes. Ask for a new one.
    {% elif error.code == "rate_limited" %}Too many attempts. Try again in an hour.
    {% elif error %}We couldn’t do that, and nothing was deleted. Try again in a moment.
    {% elif step == "code" %}Enter the 6 digits from the e-mail.
    {% else %}Enter a full e-mail address, like name@company.com.{% endif %}
  </p>
  {% endif %}
  {% if step == "code" %}
  <label class="option"><input type="checkbox" name="erases_messages"{% if form.erases_messages.value %} checked{% endif %}>Also erase my messages and their files</label>
  <button class="button danger">Delete my account</button>
  <a class="button secondary" href="/delete-account">Ask for a new code</a>
  {% else %}
  <button class="button">Send me the code</button>
  {% endif %}
</form>
<h2>What happens</h2>
{% include "pages/en/deletion_effects.html" %}
{% endif %}
{% endblock %}
