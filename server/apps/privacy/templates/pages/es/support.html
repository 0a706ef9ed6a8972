{% extends "pages/legal_base.html" %}
{% block title %}Soporte{% endblock %}
{% block content %}
<h1>Ayuda y soporte</h1>
<p class="muted">Escríbenos desde el correo con el que inicias sesión, y no nos envíes nunca un código.</p>
<a class="button" href="mailto:{{ support_email }}">{{ support_email }}</a>
<h2>No me llega el código</h2>
<p>Mira en la carpeta de spam. Puedes pedir otro código pasado un minuto, y cada uno vale 10 minutos.</p>
<h2>He perdido el teléfono</h2>
<p>Inicia sesión en otro teléfono, abre Perfil › Dispositivos y cierra la sesión del que perdiste.</p>
<h2>Alguien me molesta</h2>
<p>Abre el chat con esa persona y toca su nombre para bloquearla o denunciarla. Mantén pulsado un mensaje para denunciarlo.</p>
<h2>Quiero mis datos, o quiero irme</h2>
<p>En Perfil puedes exportar tus datos y eliminar la cuenta. También puedes <a href="/delete-account">eliminarla aquí</a>, sin la app.</p>
{% endblock %}
