import { CODE_LIFETIME_MINUTES, type CodePurpose, type Language } from "@two-skies/core";

type PurposeTexts = { subject: string; heading: string; instruction: string; unrequestedNotice: string };
type EmailTexts = Record<CodePurpose, PurposeTexts> & { expiryNotice: string };

/** Spanish, French and German are model-translated. The texts are inserted into HTML, so they contain no markup. */
export const TRANSLATIONS: Record<Language, EmailTexts> = {
  en: {
    expiryNotice: `The code works once, for ${CODE_LIFETIME_MINUTES}\u00a0minutes. Please don’t share it with anyone.`,
    signIn: {
      subject: "Your Two Skies sign-in code",
      heading: "Your sign-in code",
      instruction: "Enter this code in Two Skies to back up or restore your child’s calendar.",
      unrequestedNotice: "Didn’t ask for a code? You can ignore this e-mail. Nobody can sign in without it.",
    },
    deleteAccount: {
      subject: "Your code to delete your Two Skies account",
      heading: "Delete your account?",
      instruction:
        "Entering this code in Two Skies permanently deletes your account and its backup. The calendar on the phone stays.",
      unrequestedNotice: "Didn’t ask for this? You can ignore this e-mail. Nothing is deleted without the code.",
    },
  },
  es: {
    expiryNotice: `El código sirve una sola vez y caduca en ${CODE_LIFETIME_MINUTES}\u00a0minutos. No lo compartas con nadie.`,
    signIn: {
      subject: "Tu código de acceso a Two Skies",
      heading: "Tu código de acceso",
      instruction: "Escribe este código en Two Skies para guardar o restaurar la copia de seguridad del calendario.",
      unrequestedNotice: "¿No pediste un código? Puedes ignorar este correo. Nadie puede iniciar sesión sin él.",
    },
    deleteAccount: {
      subject: "Tu código para eliminar tu cuenta de Two Skies",
      heading: "¿Eliminar tu cuenta?",
      instruction:
        "Al escribir este código en Two Skies, tu cuenta y su copia de seguridad se eliminan para siempre. El calendario del teléfono se conserva.",
      unrequestedNotice: "¿No lo pediste? Puedes ignorar este correo. Sin el código no se elimina nada.",
    },
  },
  fr: {
    expiryNotice: `Ce code à usage unique est valable ${CODE_LIFETIME_MINUTES}\u00a0minutes. Ne le communiquez à personne.`,
    signIn: {
      subject: "Votre code de connexion Two Skies",
      heading: "Votre code de connexion",
      instruction: "Saisissez ce code dans Two Skies pour sauvegarder ou restaurer le calendrier de votre enfant.",
      unrequestedNotice:
        "Vous n’avez pas demandé de code\u00a0? Ignorez cet e-mail. Personne ne peut se connecter sans ce code.",
    },
    deleteAccount: {
      subject: "Votre code pour supprimer votre compte Two Skies",
      heading: "Supprimer votre compte\u00a0?",
      instruction:
        "La saisie de ce code dans Two Skies supprime définitivement votre compte et sa sauvegarde. Le calendrier reste sur le téléphone.",
      unrequestedNotice: "Vous n’avez rien demandé\u00a0? Ignorez cet e-mail. Rien n’est supprimé sans ce code.",
    },
  },
  de: {
    expiryNotice: `Der Code gilt einmalig für ${CODE_LIFETIME_MINUTES}\u00a0Minuten. Bitte gib ihn nicht weiter.`,
    signIn: {
      subject: "Dein Anmeldecode für Two Skies",
      heading: "Dein Anmeldecode",
      instruction:
        "Gib diesen Code in Two Skies ein, um den Kalender deines Kindes zu sichern oder wiederherzustellen.",
      unrequestedNotice:
        "Du hast keinen Code angefordert? Dann ignoriere diese E-Mail. Ohne den Code kann sich niemand anmelden.",
    },
    deleteAccount: {
      subject: "Dein Code zum Löschen deines Kontos bei Two Skies",
      heading: "Dein Konto löschen?",
      instruction:
        "Wenn du diesen Code in Two Skies eingibst, werden dein Konto und die Sicherung endgültig gelöscht. Der Kalender auf dem Handy bleibt erhalten.",
      unrequestedNotice: "Das warst du nicht? Dann ignoriere diese E-Mail. Ohne den Code wird nichts gelöscht.",
    },
  },
};
