export const parentHub = {
  title: "Adultos",
  lock: "Bloquear",
  calendarGroup: "Calendario",
  deviceGroup: "Este teléfono",
  nextSwitch: {
    title: "Próximo cambio",
    dateWithTime: "{{date}}, {{time}}",
    nextHome: "Destino: {{home}}",
    none: "Ninguno en 12 meses",
    currentHome: "Se queda aquí: {{home}}",
  },
};
