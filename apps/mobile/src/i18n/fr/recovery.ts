export const recovery = {
  damaged: {
    title: "Le calendrier enregistré est endommagé",
    message:
      "Demande à un adulte. Nous n’avons rien modifié. Il est possible de restaurer une sauvegarde ou de recommencer.",
  },
  newerVersion: {
    title: "Two Skies a besoin d’une mise à jour",
    message:
      "Demande à un adulte de mettre l’app à jour. Une version plus récente a enregistré ce calendrier, et tout est encore là.",
  },
  unavailable: {
    title: "Impossible d’ouvrir le calendrier",
    message:
      "La mémoire du téléphone ne répond pas. Nous n’avons rien modifié. Réessaie, ou demande à un adulte de redémarrer le téléphone.",
  },
  retryFailed_one: "Nous avons réessayé, sans succès.",
  retryFailed_other: "Nous avons réessayé {{count}} fois, sans succès.",
  restore: "Restaurer une sauvegarde",
  restorePrompt: "Répondez pour restaurer une sauvegarde.",
  reset: "Recommencer",
};
