{% extends "pages/legal_base.html" %}
{% block title %}Eliminar tu cuenta{% endblock %}
{% block content %}
{% if step == "done" %}
<h1>Tu cuenta se ha eliminado</h1>
<p class="muted">Se han cerrado todas tus sesiones. Puedes registrarte de nuevo con el mismo correo, y empezarás con una cuenta vacía.</p>
{% else %}
<h1>Eliminar tu cuenta</h1>
<form method="post">
  {% csrf_token %}
  {% if step == "code" %}
  <p class="muted">Hemos escrito a {{ form.email.value }}. Si esa dirección tiene una cuenta, el correo lleva un código de 6 dígitos que vale 10 minutos.</p>
  {{ form.email.as_hidden }}{{ form.challenge_id.as_hidden }}
  <label for="code">Código</label>
  <input id="code" name="code" type="text" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  {% else %}
  <p class="muted">No se puede deshacer. Si quieres una copia, exporta antes tus datos en la app, desde Perfil.</p>
  <label for="email">El correo con el que inicias sesión</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ form.email.value|default:'' }}" required>
  {% endif %}
  {% if error or form.errors %}
  <p class="error" role="alert">
    {% if error.code == "wrong_code" %}El código no es correcto. Te queda{{ error.params.count|pluralize:"n" }} {{ error.params.count }} intento{{ error.params.count|pluralize }}.
    {% elif error.code == "code_expired" %}El código ha caducado. Pide otro.
    {% elif error.code == "code_locked" %}Demasiados códigos incorrectos. Pide otro.
    {% elif error.code == "rate_limited" %}Demasiados intentos. Prueba de nuevo en una hora.
    {% elif error %}No hemos podido hacerlo, y no se ha borrado nada. Prueba de nuevo en un momento.
    {% elif step == "code" %}Escribe los 6 dígitos del correo.
    {% else %}Escribe un correo completo, como nombre@empresa.com.{% endif %}
  </p>
  {% endif %}
  {% if step == "code" %}
  <label class="option"><input type="checkbox" name="erases_messages"{% if form.erases_messages.value %} checked{% endif %}>Borrar también mis mensajes y sus archivos</label>
  <button class="button danger">Eliminar mi cuenta</button>
  <a class="button secondary" href="/delete-account">Pedir otro código</a>
  {% else %}
  <button class="button">Enviarme el código</button>
  {% endif %}
</form>
<h2>Qué ocurre</h2>
{% include "pages/es/deletion_effects.html" %}
{% endif %}
{% endblock %}
