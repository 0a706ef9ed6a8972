{% extends "pages/verify_base.html" %}
{% block title %}Verificar un documento{% endblock %}
{% block content %}
<h1>Verificar un documento</h1>
{% if is_rate_limited %}
<p class="error">Se han hecho demasiadas comprobaciones desde tu red. Inténtalo de nuevo en una hora.</p>
{% else %}
<p class="muted">Comprueba que una copia firmada o un certificado de firma viene de Handsel y que nadie lo ha cambiado después.</p>
<label class="drop-zone">Elige un PDF o suéltalo aquí
  <small>El archivo no sale de tu dispositivo. Solo se envía su huella SHA-256.</small>
  <input type="file" accept="application/pdf,.pdf">
</label>
<noscript><p class="error">Esta comprobación necesita JavaScript, porque se hace en tu dispositivo.</p></noscript>
<div id="output" role="status"></div>

<template id="checking"><div class="result">Comprobando…</div></template>
<template id="signed_copy-completed"><div class="result positive"><h2>✓ Copia firmada auténtica</h2><p>Firmada por todos el <time></time>, y sin cambios desde entonces.</p></div></template>
<template id="certificate-completed"><div class="result positive"><h2>✓ Certificado auténtico</h2><p>Todos firmaron su documento el <time></time>.</p></div></template>
<template id="certificate-declined"><div class="result"><h2>Certificado auténtico de un documento rechazado</h2><p>Un firmante lo rechazó el <time></time>. El documento no se completó.</p></div></template>
<template id="certificate-cancelled"><div class="result"><h2>Certificado auténtico de un documento cancelado</h2><p>Se canceló el <time></time>. El documento no se completó.</p></div></template>
<template id="unknown"><div class="result negative"><h2>✕ Modificado, o no firmado aquí</h2><p>Este archivo no coincide con ninguna copia firmada ni certificado. Guardar o imprimir un PDF de nuevo lo cambia, así que pide al remitente el archivo que generó Handsel, o su certificado.</p></div></template>
<template id="rate-limited"><div class="result"><h2>Sin comprobar</h2><p>Se han hecho demasiadas comprobaciones desde tu red. Inténtalo de nuevo en una hora.</p></div></template>
<template id="failed"><div class="result"><h2>Sin comprobar</h2><p>La comprobación no terminó. Revisa tu conexión y vuelve a elegir el archivo.</p></div></template>

<h2>Qué demuestra</h2>
<p class="muted">Handsel crea una firma electrónica simple con un sello de la plataforma. Cada firmante introdujo un código de un solo uso enviado a su correo. Los nombres los declara cada usuario. El certificado de firma recoge las direcciones, las horas y todo el registro de auditoría.</p>

<h2>Certificados del sello</h2>
<p class="muted">Para comprobar un sello en tu lector de PDF, añade su certificado a los de confianza del lector.</p>
{% for certificate in certificates %}
<div class="certificate">
  <strong>{{ certificate.subject }}</strong> · {% if forloop.first %}Actual{% else %}Retirado{% endif %}
  <p class="muted">Primer uso: {{ certificate.first_used_at|date:"Y-m-d" }}<br>Vence: {{ certificate.expires_at|date:"Y-m-d" }}</p>
  <p class="muted"><code>SHA-256 {{ certificate.fingerprint }}</code></p>
  <a href="/verify/certificates/{{ certificate.fingerprint }}.pem">Descargar el certificado</a>
</div>
{% empty %}
<p>Todavía no se ha sellado ningún documento.</p>
{% endfor %}
{% endif %}
{% endblock %}
