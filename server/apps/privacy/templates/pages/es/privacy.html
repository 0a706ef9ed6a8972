{% extends "pages/legal_base.html" %}
{% block title %}Política de privacidad{% endblock %}
{% block content %}
<h1>Política de privacidad</h1>
<p class="muted">Guardamos lo que Handsel necesita para funcionar. La app no tiene publicidad, analítica ni rastreo, y no vendemos tus datos.</p>
<h2>Qué guardamos</h2>
<table>
  <tr><th scope="row">Cuenta</th><td>Tu nombre, empresa, foto, idioma, zona horaria, ajustes, correos y teléfonos, a quién has bloqueado y cuándo aceptaste las condiciones.</td></tr>
  <tr><th scope="row">Dispositivos</th><td>De cada uno con sesión abierta: nombre, sistema, identificador de instalación, token de notificaciones y último uso.</td></tr>
  <tr><th scope="row">Chats</th><td>Mensajes, archivos, respuestas rápidas y hasta dónde has leído. Se cifran en tránsito, no de extremo a extremo. Quitamos la ubicación y otros metadatos de las fotos, salvo que las envíes como archivos.</td></tr>
  <tr><th scope="row">Documentos</th><td>Archivos, firmantes y firmas. El registro de auditoría anota quién abrió, firmó o rechazó, con nombre, correo, hora, dispositivo y dirección IP.</td></tr>
  <tr><th scope="row">Mercado y CRM</th><td>Tus ofertas, pedidos, clientes, tratos y tareas. No gestionamos pagos ni guardamos datos de pago.</td></tr>
  <tr><th scope="row">Tus contactos</th><td>Con tu permiso, la app envía hashes de teléfonos y correos para encontrar a quienes conoces. Los comparamos y no los guardamos. Un contacto que importas pasa a ser un cliente de tu CRM.</td></tr>
  <tr><th scope="row">Denuncias</th><td>Quién denunció qué y por qué, con una copia de lo denunciado.</td></tr>
</table>
<h2>Quién lo ve</h2>
<ul>
  <li>Los demás miembros ven tu nombre, empresa, foto y ofertas activas. Quien ya conoce uno de tus correos o teléfonos puede encontrarte con él, salvo que lo desactives.</li>
  <li>Un chat, un documento o un pedido lo ven quienes participan en él. Tu CRM solo lo ves tú.</li>
  <li>Al hacer un pedido, quien vende recibe tu correo principal y una ficha de cliente sobre ti. Al enviar, firmar o rechazar un documento, las demás personas que figuran en él ven tu correo, tu dispositivo y tu dirección IP.</li>
  <li>Quien tenga una copia firmada o su certificado puede ver quién firmó y comprobar que el archivo es auténtico.</li>
  <li>Nuestro equipo de moderación ve lo denunciado, y ningún otro contenido privado.</li>
  <li>Nuestros proveedores de alojamiento, correo, SMS y notificaciones tratan datos por cuenta nuestra. Una notificación pasa por Apple o Google con el nombre del remitente y el comienzo del mensaje. Puedes ocultar el texto en los ajustes de notificaciones.</li>
</ul>
<h2>Cuánto tiempo lo guardamos</h2>
<table>
  <tr><th scope="row">Tu contenido</th><td>Hasta que lo borres o elimines tu cuenta. Los documentos enviados a firmar y los pedidos se conservan sin límite de tiempo.</td></tr>
  <tr><th scope="row">Códigos y recuentos de solicitudes</th><td>Alrededor de un día, y solo como hashes. Contamos las solicitudes por cuenta, correo y dirección IP para limitar los abusos.</td></tr>
  <tr><th scope="row">Exportaciones y archivos sin usar</th><td>7 días.</td></tr>
  <tr><th scope="row">Dispositivos</th><td>Hasta que cierres sesión, o 180 días tras su último uso.</td></tr>
  <tr><th scope="row">Denuncias</th><td>La copia y el texto de quien denuncia se borran al cerrar la denuncia. Quedan el motivo y el resultado.</td></tr>
</table>
<h2>Al eliminar tu cuenta</h2>
{% include "pages/es/deletion_effects.html" %}
<h2>Tus opciones</h2>
<p>En Perfil puedes corregir tus datos, exportarlos y eliminar tu cuenta. También puedes <a href="/delete-account">eliminarla aquí</a>. Para cualquier otra cosa, escribe a <a href="mailto:{{ support_email }}">{{ support_email }}</a>. También puedes reclamar ante tu autoridad de protección de datos.</p>
{% endblock %}
