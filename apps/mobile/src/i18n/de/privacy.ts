export const privacy = {
  title: "Datenschutz",
  summary: {
    title: "Dein Kalender gehört dir",
    body: "Keine Werbung, kein Tracking. Two Skies kontaktiert keinen Server, bis du einen Anmeldecode anforderst. Hier steht alles, was dieses Handy verlassen kann.",
  },
  signIn: {
    title: "Deine E-Mail-Adresse",
    body: "Ein Konto ist freiwillig. Wenn du einen Code anforderst, gehen deine Adresse und die Sprache der App an unseren Server bei Google Firebase in den USA, und unser E-Mail-Anbieter verschickt den Code. Dein Konto speichert die Adresse und die Anmeldezeiten.\n\nDer Server sieht auch deine IP-Adresse, nutzt sie gegen Missbrauch und kann sie protokollieren.",
  },
  backup: {
    title: "Die Sicherung",
    body: "Sobald du dich anmeldest und zustimmst, geht nach Änderungen eine Kopie an diesen Server. Sie enthält den Namen deines Kindes, die Namen beider Zuhause, Pläne, Ausnahmen, Feiertage, Termine, Packliste, Einstellungen, jedes eingetragene Gefühl, die Sticker und die Tage, an denen die App geöffnet wurde, dazu eine zufällige Kennung dieses Handys.\n\nSie wird verschlüsselt übertragen, ist aber nicht Ende-zu-Ende-verschlüsselt. Wir könnten sie also auf dem Server lesen. Sie wird nicht mit dem anderen Elternteil geteilt. Wer deine E-Mails lesen kann, kann sie wiederherstellen.",
  },
  crashReports: {
    title: "Absturzberichte",
    body: "Nur solange du angemeldet bist, werden Fehler an Sentry gemeldet. Ein Bericht enthält die Art des Fehlers, die Stelle in unserem Code, die Uhrzeit und die App-Version. Er enthält keine Namen, keine E-Mail-Adresse und keinen Kalender. Sentry sieht deine IP-Adresse. Du kannst die Berichte auf der Kontoseite ausschalten.",
  },
  speech: {
    title: "Vorlesen",
    body: "iPhone und iPad erzeugen die Stimme auf dem Gerät. Manche Android-Stimmen senden den Text an ihren Hersteller. Wenn wir nicht wissen, dass eine Stimme auf dem Handy arbeitet, lassen wir alles weg, was du eingegeben hast, und sagen „Sonnenhaus“ und „Mondhaus“. Der Rest, etwa Tage, Nächte und Gefühle, kann diesen Hersteller erreichen.",
  },
  printing: {
    title: "Drucken",
    body: "Die Seiten gehen über den Druckdialog des Handys an den Drucker oder Dienst deiner Wahl. Sie zeigen die Namen beider Zuhause, Nächte, Wechselzeiten, Ausnahmen, Feiertage und auf Wunsch Termine. Niemals Gefühle.",
  },
  systemBackup: {
    title: "Die Sicherung des Handys",
    body: "Der Kalender ist unter iOS von iCloud- und Computer-Backups und unter Android von der Google-Sicherung ausgenommen. Erinnerungen verwaltet das Handy selbst: Ihr Text kann auf dem Sperrbildschirm oder einer gekoppelten Uhr erscheinen, und iOS kann ihn in sein Backup aufnehmen.",
  },
  gate: {
    title: "Die Rechenaufgabe",
    body: "Sie hält ein kleines Kind von den Einstellungen fern. Sie ist kein Passwort: Jeder Erwachsene mit diesem Handy kann sie lösen und den Kalender lesen, ändern oder löschen. Solange du angemeldet bist, werden auch diese Änderungen gesichert.",
  },
  deletion: {
    title: "Deine Daten löschen",
    body: "„Alle Daten löschen“ löscht den Kalender auf diesem Handy und lässt die Sicherung bestehen. Wenn du dein Konto löschst, werden deine Adresse und die Sicherung von unserem Server entfernt.",
  },
};
