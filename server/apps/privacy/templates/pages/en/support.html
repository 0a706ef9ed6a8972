{% extends "pages/legal_base.html" %}
{% block title %}Support{% endblock %}
{% block content %}
<h1>Help and support</h1>
<p class="muted">Write from the address you sign in with, and never send us a code.</p>
<a class="button" href="mailto:{{ support_email }}">{{ support_email }}</a>
<h2>My code didn’t arrive</h2>
<p>Look in your spam folder. You can ask for a new code after a minute, and each one works for 10 minutes.</p>
<h2>I lost my phone</h2>
<p>Sign in on another phone, open Profile › Devices and sign the lost one out.</p>
<h2>Someone is bothering me</h2>
<p>Open your chat with them and tap their name to block or report them. Hold a message to report it.</p>
<h2>I want my data, or I want to leave</h2>
<p>Profile has both an export and account deletion. You can also <a href="/delete-account">delete your account here</a>, without the app.</p>
{% endblock %}
