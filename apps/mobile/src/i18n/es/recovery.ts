export const recovery = {
  damaged: {
    title: "El calendario guardado está dañado",
    message:
      "Pide ayuda a un adulto. No hemos cambiado nada. Se puede restaurar una copia de seguridad o empezar de cero.",
  },
  newerVersion: {
    title: "Hay que actualizar Two Skies",
    message: "Pide a un adulto que actualice la app. Una versión más nueva guardó este calendario, y todo sigue aquí.",
  },
  unavailable: {
    title: "No podemos abrir el calendario",
    message:
      "La memoria del teléfono no responde. No hemos cambiado nada. Prueba de nuevo o pide a un adulto que reinicie el teléfono.",
  },
  retryFailed_one: "Lo hemos intentado otra vez y sigue sin abrirse.",
  retryFailed_other: "Lo hemos intentado {{count}} veces más y sigue sin abrirse.",
  restore: "Restaurar una copia de seguridad",
  restorePrompt: "Responde para restaurar una copia de seguridad.",
  reset: "Empezar de cero",
};
