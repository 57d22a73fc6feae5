export default {
  reservation_proposed: {
    urgent: true,
    en: ['Trips to confirm', 'The first pickup is on {when}. Please confirm or decline.'],
    fr: ['Courses à confirmer', 'Premier départ : {when}. Merci de confirmer ou de refuser.'],
  },
  go_online: {
    urgent: true,
    en: ['Time to go online', 'Be online by {by} to keep your trip of {when}.'],
    fr: ['Passez en ligne', 'Soyez en ligne d’ici {by} pour garder votre course du {when}.'],
  },
  driver_confirmed: {
    en: ['Your driver is confirmed', 'See the driver, car and plate for your trip of {when}.'],
    fr: [
      'Votre chauffeur est confirmé',
      'Retrouvez le chauffeur, la voiture et la plaque de votre course du {when}.',
    ],
  },
  driver_changed: {
    en: ['You have a new driver', 'See the new car and plate for your trip of {when}.'],
    fr: [
      'Vous avez un nouveau chauffeur',
      'Retrouvez la nouvelle voiture et sa plaque pour votre course du {when}.',
    ],
  },
  no_driver_yet: {
    urgent: true,
    en: ['No driver yet', 'No driver has confirmed your trip of {when}. We are still looking.'],
    fr: [
      'Pas encore de chauffeur',
      'Aucun chauffeur n’a confirmé votre course du {when}. Nous cherchons toujours.',
    ],
  },
};
