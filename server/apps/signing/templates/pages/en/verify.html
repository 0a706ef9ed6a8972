{% extends "pages/verify_base.html" %}
{% block title %}Verify a document{% endblock %}
{% block content %}
<h1>Verify a document</h1>
{% if is_rate_limited %}
<p class="error">There have been too many checks from your network. Try again in an hour.</p>
{% else %}
<p class="muted">Check that a signed copy or a signature certificate came from Handsel, and that nobody has changed it since.</p>
<label class="drop-zone">Choose a PDF, or drop it here
  <small>The file stays on your device. Only its SHA-256 fingerprint is sent.</small>
  <input type="file" accept="application/pdf,.pdf">
</label>
<noscript><p class="error">This check needs JavaScript, because it runs on your device.</p></noscript>
<div id="output" role="status"></div>

<template id="checking"><div class="result">Checking…</div></template>
<template id="signed_copy-completed"><div class="result positive"><h2>✓ Genuine signed copy</h2><p>Signed by everyone on <time></time>, and unchanged since.</p></div></template>
<template id="certificate-completed"><div class="result positive"><h2>✓ Genuine certificate</h2><p>Its document was signed by everyone on <time></time>.</p></div></template>
<template id="certificate-declined"><div class="result"><h2>Genuine certificate of a declined document</h2><p>A signer declined on <time></time>. The document was not completed.</p></div></template>
<template id="certificate-cancelled"><div class="result"><h2>Genuine certificate of a cancelled document</h2><p>It was cancelled on <time></time>. The document was not completed.</p></div></template>
<template id="unknown"><div class="result negative"><h2>✕ Changed, or not signed here</h2><p>This file matches no signed copy or certificate. Saving or printing a PDF again changes it, so ask the sender for the file that Handsel made, or for its certificate.</p></div></template>
<template id="rate-limited"><div class="result"><h2>Not checked</h2><p>There have been too many checks from your network. Try again in an hour.</p></div></template>
<template id="failed"><div class="result"><h2>Not checked</h2><p>The check didn’t finish. Check your connection and choose the file again.</p></div></template>

<h2>What this proves</h2>
<p class="muted">Handsel makes a simple electronic signature with a platform seal. Each signer entered a one-time code sent to their e-mail address. Names are self-declared. The signature certificate lists the addresses, the times and the full audit trail.</p>

<h2>Seal certificates</h2>
<p class="muted">To check a seal in your own PDF reader, add its certificate to those that the reader trusts.</p>
{% for certificate in certificates %}
<div class="certificate">
  <strong>{{ certificate.subject }}</strong> · {% if forloop.first %}Current{% else %}Retired{% endif %}
  <p class="muted">First used {{ certificate.first_used_at|date:"Y-m-d" }}<br>Expires {{ certificate.expires_at|date:"Y-m-d" }}</p>
  <p class="muted"><code>SHA-256 {{ certificate.fingerprint }}</code></p>
  <a href="/verify/certificates/{{ certificate.fingerprint }}.pem">Download the certificate</a>
</div>
{% empty %}
<p>No document has been sealed yet.</p>
{% endfor %}
{% endif %}
{% endblock %}
