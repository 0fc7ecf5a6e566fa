export const common = {
  back: "Atrás",
  close: "Cerrar",
  cancel: "Cancelar",
  done: "Listo",
  delete: "Eliminar",
  tryAgain: "Reintentar",
  today: "Hoy",
  sleepCount_one: "{{count}} noche",
  sleepCount_other: "{{count}} noches",
  nightCount_one: "{{count}} noche",
  nightCount_other: "{{count}} noches",
  dateRange: "{{start}} – {{end}}",
  speech: {
    readAloud: "Leer en voz alta",
    soundOff: "Sin sonido",
    anonymousHome: { A: "la casa del sol", B: "la casa de la luna" },
  },
  form: {
    required: "Completa este campo.",
    tooLong: "Usa {{maxLength}} caracteres como máximo.",
    decrease: "{{label}}: menos",
    increase: "{{label}}: más",
    clearValue: "{{label}}: quitar",
    discardTitle: "¿Salir sin guardar?",
    discardMessage: "Tus cambios todavía no se han guardado.",
    discard: "Descartar cambios",
    keepEditing: "Seguir editando",
  },
  writeError: {
    unavailable:
      "El último cambio aún no se ha guardado. Seguimos intentándolo. ¿Está lleno el almacenamiento del teléfono?",
    tooLarge:
      "El calendario está lleno y el último cambio aún no se ha guardado. Un adulto puede eliminar eventos antiguos para hacer sitio.",
  },
  fallback: {
    notFoundTitle: "Aquí no hay nada",
    notFoundMessage: "La nube ha buscado por todas partes. Volvamos.",
    errorTitle: "¡Uy!",
    errorMessage: "Algo se ha enredado. Tu calendario está a salvo.",
    goToToday: "Volver a hoy",
  },
};
