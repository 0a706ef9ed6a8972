{% extends "pages/legal_base.html" %}
{% block title %}Condiciones{% endblock %}
{% block content %}
<h1>Condiciones</h1>
<p class="muted">Aceptas estas condiciones al crear una cuenta. «Nosotros» es el operador de este servicio Handsel.</p>
<h2>Tu cuenta</h2>
<p>Handsel es para uso profesional de personas adultas. Usa tu nombre real, porque figura en los documentos que firmas. Quien pueda leer tu correo puede entrar en tu cuenta, así que protégelo. Puedes <a href="/delete-account">eliminar tu cuenta</a> cuando quieras.</p>
<h2>Tu contenido</h2>
<p>Lo que escribes y subes sigue siendo tuyo. Nos permites guardarlo y mostrarlo a las personas con quienes lo compartes, y confirmas que tienes derecho a compartirlo. Respondes de los datos de otras personas que guardas en tu CRM.</p>
<h2>Lo que no está permitido</h2>
<ul>
  <li>El spam, las estafas y la suplantación.</li>
  <li>El acoso, las amenazas y el odio.</li>
  <li>El contenido sexual explícito, y los bienes, servicios o contenidos ilegales.</li>
  <li>El software malicioso y la recopilación masiva de datos de otros miembros.</li>
</ul>
<p>No toleramos los abusos ni el contenido ofensivo. Puedes bloquear a cualquiera y denunciar un mensaje, una oferta o a una persona. Tras una denuncia, podemos ocultar una oferta o suspender una cuenta. Avisamos por correo a su titular, que puede pedirnos que lo revisemos.</p>
<h2>Firmas</h2>
<p>Al aceptar firmar e introducir tu código, firmas el documento electrónicamente con intención de obligarte. Registramos las pruebas, y las demás personas del documento las conservan aunque elimines tu cuenta. Algunos documentos exigen un tipo de firma más seguro, testigos o un notario: comprueba qué necesita el tuyo. No somos parte del documento ni damos asesoramiento legal.</p>
<h2>Compras y ventas</h2>
<p>Un pedido es un acuerdo entre quien compra y quien vende. Handsel lo registra y no gestiona pagos. El pago, la entrega, los impuestos y los reembolsos corresponden a ambas partes.</p>
<h2>El servicio</h2>
<p>Trabajamos para que Handsel esté disponible, pero no podemos garantizarlo siempre, así que guarda copias de tus documentos importantes. Hasta donde la ley lo permite, no respondemos de daños indirectos ni de lo que hagan otros miembros. Nada de esto limita los derechos que te da la ley.</p>
<h2>Contacto</h2>
<p>Escribe a <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
