export default {
  driver_assigned: {
    en: ['Your driver is confirmed', 'Follow the car on the map.'],
    fr: ['Votre chauffeur est confirmé', 'Suivez la voiture sur la carte.'],
  },
  no_driver: {
    urgent: true,
    en: ['No driver found', 'You pay nothing. Try again, or schedule the trip.'],
    fr: ['Aucun chauffeur trouvé', 'Vous ne payez rien. Réessayez, ou programmez la course.'],
  },
  offer: {
    fleeting: true,
    en: ['New trip offer', 'You have 30 seconds to accept.'],
    fr: ['Nouvelle offre de course', 'Vous avez 30 secondes pour accepter.'],
  },
  assignment: {
    en: ['A trip has been assigned to you', 'Pickup: {when}.'],
    fr: ['Une course vous a été attribuée', 'Départ : {when}.'],
  },
  unassigned: {
    urgent: true,
    en: ['A trip is no longer yours', 'The trip of {when} goes to another driver.'],
    fr: ['Une course vous a été retirée', 'La course du {when} passe à un autre chauffeur.'],
  },
};
