export const privacy = {
  title: "Confidentialité",
  summary: {
    title: "Votre calendrier est à vous",
    body: "Ni publicité, ni suivi. Two Skies ne contacte aucun serveur tant que vous ne demandez pas de code de connexion. Voici tout ce qui peut quitter ce téléphone.",
  },
  signIn: {
    title: "Votre adresse e-mail",
    body: "Le compte est facultatif. Quand vous demandez un code, votre adresse et la langue de l’app partent vers notre serveur Google Firebase aux États-Unis, et notre prestataire de messagerie envoie le code. Votre compte conserve l’adresse et les dates de connexion.\n\nLe serveur voit aussi votre adresse IP, s’en sert pour limiter les abus et peut la consigner.",
  },
  backup: {
    title: "La sauvegarde",
    body: "Après votre connexion et votre accord, une copie part vers ce serveur à la suite des modifications. Elle contient le prénom de votre enfant, les noms des maisons, les rythmes, exceptions, fêtes, événements, la liste du sac, les réglages, toutes les émotions notées, ses autocollants et les jours d’ouverture de l’app, ainsi qu’un identifiant aléatoire de ce téléphone.\n\nL’envoi est chiffré, mais pas de bout en bout, et nous pourrions donc la lire sur le serveur. La sauvegarde n’est pas partagée avec l’autre parent. Toute personne qui peut lire vos e-mails peut la restaurer.",
  },
  crashReports: {
    title: "Rapports de plantage",
    body: "Les erreurs sont signalées à Sentry uniquement quand votre session est ouverte. Un rapport contient le type d’erreur, son emplacement dans notre code, l’heure et la version de l’app. Il ne contient ni nom, ni adresse e-mail, ni calendrier. Sentry voit votre adresse IP. Vous pouvez désactiver les rapports sur l’écran du compte.",
  },
  speech: {
    title: "Lecture à voix haute",
    body: "Sur iPhone et iPad, la voix est produite sur l’appareil. Certaines voix Android envoient le texte à leur éditeur. Sauf si une voix est connue pour fonctionner sur le téléphone, nous omettons tout ce que vous avez saisi et disons « la maison du soleil » et « la maison de la lune ». Le reste, comme les dates, les dodos et les émotions, peut parvenir à cet éditeur.",
  },
  printing: {
    title: "Impression",
    body: "Les pages passent par la fenêtre d’impression du téléphone vers l’imprimante ou le service de votre choix. Elles montrent les noms des maisons, les nuits, les heures de changement, les exceptions, les fêtes et, si vous le souhaitez, les événements. Jamais les émotions.",
  },
  systemBackup: {
    title: "La sauvegarde du téléphone",
    body: "Le calendrier est exclu des sauvegardes iCloud et sur ordinateur sous iOS, et de la sauvegarde Google sous Android. Les rappels sont conservés par le téléphone : leur texte peut s’afficher sur l’écran verrouillé ou une montre jumelée, et iOS peut l’inclure dans sa sauvegarde.",
  },
  gate: {
    title: "La question de calcul",
    body: "Elle tient un jeune enfant à l’écart des réglages. Ce n’est pas un mot de passe : tout adulte qui a ce téléphone en main peut y répondre, puis lire, modifier ou effacer le calendrier. Si votre session est ouverte, ses modifications sont aussi sauvegardées.",
  },
  deletion: {
    title: "Supprimer vos données",
    body: "« Tout réinitialiser » efface le calendrier de ce téléphone et laisse la sauvegarde. Supprimer votre compte retire votre adresse et la sauvegarde de notre serveur.",
  },
};
