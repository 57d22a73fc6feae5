export default {
  driver_arrived: {
    en: ['Your driver has arrived', 'The car is waiting at the pickup.'],
    fr: ['Votre chauffeur est arrivé', 'La voiture vous attend au point de départ.'],
  },
  trip_completed: {
    en: ['Trip completed', 'Your receipt is ready. Thank you for riding with us.'],
    fr: ['Course terminée', 'Votre reçu est prêt. Merci d’avoir voyagé avec nous.'],
  },
  reminder: {
    en: ['Your trip is in an hour', 'Pickup: {when}.'],
    fr: ['Votre course est dans une heure', 'Départ : {when}.'],
  },
  trip_changed: {
    en: ['A trip has changed', 'Pickup: {when}.'],
    fr: ['Une course a été modifiée', 'Départ : {when}.'],
  },
  'trip_changed.by_us': {
    en: ['We have changed your trip', 'Pickup: {when}. Open it for the details.'],
    fr: ['Nous avons modifié votre course', 'Départ : {when}. Ouvrez-la pour le détail.'],
  },
  trip_cancelled: {
    urgent: true,
    en: ['Trip cancelled', 'The trip of {when} has been cancelled.'],
    fr: ['Course annulée', 'La course du {when} a été annulée.'],
  },
};
