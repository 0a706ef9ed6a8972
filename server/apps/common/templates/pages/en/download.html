{% extends "pages/base.html" %}
{% block title %}Get the app{% endblock %}
{% block content %}
<h1>{% if deep_link_path %}Continue in Handsel{% else %}Talk, agree and sign in one place{% endif %}</h1>
<p class="muted">Handsel is a phone app where small businesses chat, sign contracts, sell and keep track of clients.</p>
<a class="button" href="handsel://{{ deep_link_path }}">Open in Handsel</a>
<h2>New to Handsel?</h2>
<ol class="steps">
  <li>Install the app on your phone.</li>
  <li>Sign in with a code sent to your e-mail. If you were invited, use the address that got the invitation.</li>
  <li>Anything sent to that address for signing is in the Documents tab.</li>
</ol>
{% if app_store_url %}<a class="button secondary" href="{{ app_store_url }}">Get it for iPhone</a>{% endif %}
{% if play_store_url %}<a class="button secondary" href="{{ play_store_url }}">Get it for Android</a>{% endif %}
<p class="muted">Need help getting the app? Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
