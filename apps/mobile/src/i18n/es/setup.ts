export const setup = {
  title: "Te damos la bienvenida a Two Skies",
  message: "Llama a cada casa como la llama tu peque.",
  chooseSchedule: "Elegir una rutina",
  restore: "Restaurar una copia de seguridad",
  progress: "Paso {{step}} de {{total}}",
  lastStep: "Una última cosa",
  names: {
    childName: "Nombre de tu peque (opcional)",
    homeAName: "Casa del sol",
    homeBName: "Casa de la luna",
    homeAPlaceholder: "Ej.: Casa de mamá",
    homeBPlaceholder: "Ej.: Casa de papá",
    duplicate: "Cada casa necesita un nombre distinto.",
  },
};
