export const settings = {
  title: "Ajustes",
  hubDetail: "Nombres, idioma, privacidad",
  saveNames: "Guardar nombres",
  namesSaved: "Nombres guardados",
  preferencesGroup: "Preferencias",
  language: {
    title: "Idioma",
    device: "Idioma del teléfono",
  },
  firstDayOfWeek: {
    title: "Primer día de la semana",
    device: "Como en el teléfono",
  },
  deviceHome: {
    title: "Este teléfono",
    hint: "Si este teléfono se queda en una casa, tu peque no puede anotar sus emociones cuando está en la otra, así que esos días no rompen su racha.",
    travels: "Viaja con mi peque",
    stays: "Se queda aquí: {{home}}",
  },
  aboutGroup: "Acerca de Two Skies",
  privacyDetail: "Qué sale de este teléfono",
  version: "Versión de la app",
  reset: {
    title: "Borrar todos los datos",
    prompt: "Responde para continuar. Aún no se borra nada.",
    confirmTitle: "¿Borrar todo?",
    confirm: "Borrar todo",
    erasedTitle: "Se borra de este teléfono",
    erasedDetail:
      "Nombres, rutinas, excepciones, festivos, eventos, la lista de la mochila, los ajustes y las emociones y pegatinas de tu peque. Se cancelan los recordatorios y se cierra tu sesión.",
    keptTitle: "Se conserva",
    keptDetail: "Tu cuenta y tu copia de seguridad en la nube, si las tienes.",
    backupCoverage: {
      complete: "Este calendario tiene copia de seguridad. Inicia sesión de nuevo para restaurarlo.",
      partial: "Los últimos cambios aún no están en tu copia de seguridad y se perderán.",
      none: "Este calendario no tiene copia de seguridad. Si lo borras, no se podrá recuperar.",
      unknown: "No sabemos si este calendario tiene copia de seguridad. Sin ella, no se podrá recuperar.",
    },
  },
};
