// They show on a locked screen and outlive other people's accounts, so they name nobody and no place.
export const NOTIFICATION_TEXTS = {
  driver_assigned: {
    en: ['Your driver is confirmed', 'Follow the car on the map.'],
    fr: ['Votre chauffeur est confirmé', 'Suivez la voiture sur la carte.'],
  },
  driver_arrived: {
    en: ['Your driver has arrived', 'The car is waiting at the pickup.'],
    fr: ['Votre chauffeur est arrivé', 'La voiture vous attend au point de départ.'],
  },
  trip_completed: {
    en: ['Trip completed', 'Your receipt is ready. Thank you for riding with us.'],
    fr: ['Course terminée', 'Votre reçu est prêt. Merci d’avoir voyagé avec nous.'],
  },
  no_driver: {
    en: ['No driver found', 'You pay nothing. Try again, or schedule the trip.'],
    fr: ['Aucun chauffeur trouvé', 'Vous ne payez rien. Réessayez, ou programmez la course.'],
  },
  reminder: {
    en: ['Your trip is in an hour', 'Pickup: {when}.'],
    fr: ['Votre course est dans une heure', 'Départ : {when}.'],
  },
  support_reply: {
    en: ['Support has replied', 'Open the conversation to read the answer.'],
    fr: ['L’assistance a répondu', 'Ouvrez la conversation pour lire la réponse.'],
  },
  offer: {
    en: ['New trip offer', 'You have 30 seconds to accept.'],
    fr: ['Nouvelle offre de course', 'Vous avez 30 secondes pour accepter.'],
  },
  assignment: {
    en: ['A trip has been assigned to you', 'Pickup: {when}.'],
    fr: ['Une course vous a été attribuée', 'Départ : {when}.'],
  },
  unassigned: {
    en: ['A trip is no longer yours', 'The trip of {when} goes to another driver.'],
    fr: ['Une course vous a été retirée', 'La course du {when} passe à un autre chauffeur.'],
  },
  trip_changed: {
    en: ['Your rider changed a trip', 'Pickup: {when}.'],
    fr: ['Votre client a modifié une course', 'Départ : {when}.'],
  },
  trip_cancelled: {
    en: ['Trip cancelled', 'The trip of {when} has been cancelled.'],
    fr: ['Course annulée', 'La course du {when} a été annulée.'],
  },
  renewal_declined: {
    en: ['Your card was declined', 'Choose another card to keep your trip of {when}.'],
    fr: [
      'Votre carte a été refusée',
      'Choisissez une autre carte pour garder votre course du {when}.',
    ],
  },
};
