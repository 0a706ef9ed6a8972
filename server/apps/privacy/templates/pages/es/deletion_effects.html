<table>
  <tr><th scope="row">Se borra</th><td>Tu perfil, correos, teléfonos, dispositivos, ajustes, exportaciones, ofertas, clientes, tratos, tareas y borradores de documentos, con sus archivos.</td></tr>
  <tr><th scope="row">Mensajes</th><td>Se conservan con «Usuario eliminado» como remitente, salvo que elijas borrar también su texto y sus archivos. Los chats directos quedan en solo lectura y sales de tus grupos.</td></tr>
  <tr><th scope="row">Se cancela</th><td>Los pedidos pendientes y aceptados, y los documentos pendientes que son tuyos o que te falta firmar. Avisamos a las demás personas.</td></tr>
  <tr><th scope="row">Se conserva como prueba</th><td>Los documentos enviados a firmar y su registro de auditoría, con el nombre, el correo, el dispositivo y la dirección IP que usaste.</td></tr>
  <tr><th scope="row">Se conserva para los demás</th><td>Su registro de tus pedidos, sus propias fichas de cliente sobre ti, los mensajes tuyos que hayan reenviado y cualquier denuncia abierta sobre ti, hasta que se cierre.</td></tr>
</table>
