{% extends "pages/base.html" %}
{% block title %}Descarga la app{% endblock %}
{% block content %}
<h1>{% if deep_link_path %}Continúa en Handsel{% else %}Habla, acuerda y firma en un solo lugar{% endif %}</h1>
<p class="muted">Handsel es una app con la que los pequeños negocios chatean, firman contratos, venden y dan seguimiento a sus clientes.</p>
<a class="button" href="handsel://{{ deep_link_path }}">Abrir en Handsel</a>
<h2>¿Aún no usas Handsel?</h2>
<ol class="steps">
  <li>Instala la app en tu teléfono.</li>
  <li>Inicia sesión con un código enviado a tu correo. Si te han invitado, usa el correo que recibió la invitación.</li>
  <li>Lo que hayan enviado a ese correo para firmar está en la pestaña Documentos.</li>
</ol>
{% if app_store_url %}<a class="button secondary" href="{{ app_store_url }}">Descargar para iPhone</a>{% endif %}
{% if play_store_url %}<a class="button secondary" href="{{ play_store_url }}">Descargar para Android</a>{% endif %}
<p class="muted">¿Necesitas ayuda para conseguir la app? Escribe a <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
