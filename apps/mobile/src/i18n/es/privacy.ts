export const privacy = {
  title: "Privacidad",
  summary: {
    title: "Tu calendario es tuyo",
    body: "Sin anuncios ni seguimiento. Two Skies no contacta con ningún servidor hasta que pides un código de acceso. Esto es todo lo que puede salir de este teléfono.",
  },
  signIn: {
    title: "Tu correo electrónico",
    body: "La cuenta es opcional. Al pedir un código, tu dirección y el idioma de la app van a nuestro servidor de Google Firebase en EE. UU., y nuestro proveedor de correo envía el código. Tu cuenta guarda la dirección y las fechas de acceso.\n\nEl servidor también ve tu dirección IP, la usa para limitar abusos y puede registrarla.",
  },
  backup: {
    title: "La copia de seguridad",
    body: "Cuando inicias sesión y aceptas, se envía una copia a ese servidor tras los cambios. Contiene el nombre de tu peque, los nombres de las casas, rutinas, excepciones, festivos, eventos, la lista de la mochila, los ajustes, todas las emociones anotadas, sus pegatinas y los días en que abrió la app, además de un identificador aleatorio de este teléfono.\n\nSe envía cifrada, pero no de extremo a extremo, así que podríamos leerla en el servidor. No se comparte con el otro progenitor. Quien pueda leer tu correo puede restaurarla.",
  },
  crashReports: {
    title: "Informes de fallos",
    body: "Solo con la sesión iniciada se envían los errores a Sentry. Un informe contiene el tipo de error, el lugar de nuestro código donde ocurrió, la hora y la versión de la app. No contiene nombres, correo ni calendario. Sentry ve tu dirección IP. Puedes desactivar los informes en la pantalla de tu cuenta.",
  },
  speech: {
    title: "Lectura en voz alta",
    body: "En iPhone y iPad, la voz se genera en el dispositivo. Algunas voces de Android envían el texto a su fabricante. Si no sabemos que una voz funciona en el teléfono, omitimos todo lo que has escrito y decimos «la casa del sol» y «la casa de la luna». El resto, como fechas, noches y emociones, puede llegar a esa empresa.",
  },
  printing: {
    title: "Impresión",
    body: "Las páginas pasan por el diálogo de impresión del teléfono a la impresora o el servicio que elijas. Muestran los nombres de las casas, noches, horas de cambio, excepciones, festivos y, si quieres, eventos. Nunca emociones.",
  },
  systemBackup: {
    title: "La copia del propio teléfono",
    body: "El calendario queda fuera de las copias de iCloud y del ordenador en iOS, y de la copia de Google en Android. Los recordatorios los guarda el propio teléfono: su texto puede verse en la pantalla de bloqueo o en un reloj enlazado, e iOS puede incluirlo en su copia.",
  },
  gate: {
    title: "La pregunta de cálculo",
    body: "Evita que un niño pequeño entre en los ajustes. No es una contraseña: cualquier adulto con este teléfono puede responderla y leer, cambiar o borrar el calendario. Con la sesión iniciada, sus cambios también pasan a la copia de seguridad.",
  },
  deletion: {
    title: "Borrar tus datos",
    body: "«Borrar todos los datos» borra el calendario de este teléfono y conserva la copia de seguridad. Al eliminar tu cuenta, se borran tu dirección y la copia de nuestro servidor.",
  },
};
