export default {
  flight_delayed: {
    urgent: true,
    en: ['Your pickup follows your late flight', 'New pickup: {when}. The price stays the same.'],
    fr: [
      'Vol en retard : votre départ est décalé',
      'Nouveau départ : {when}. Le prix ne change pas.',
    ],
  },
  'flight_delayed.driver': {
    urgent: true,
    en: ['A flight is late', 'New pickup: {when}. Check your new time to leave.'],
    fr: [
      'Un vol est en retard',
      'Nouvelle prise en charge : {when}. Vérifiez votre heure de départ.',
    ],
  },
  'flight_delayed.carry_on': {
    en: ['The flight is late: carry on', 'Wait for your rider at the airport. New pickup: {when}.'],
    fr: [
      'Vol en retard : continuez',
      'Attendez votre client à l’aéroport. Nouvelle prise en charge : {when}.',
    ],
  },
  'flight_delayed.stand_down': {
    urgent: true,
    en: [
      'The flight is late: do not carry on',
      'New pickup: {when}. You are free until your new time to leave.',
    ],
    fr: [
      'Vol en retard : ne continuez pas',
      'Nouvelle prise en charge : {when}. Vous êtes libre jusqu’à votre nouvelle heure de départ.',
    ],
  },
  car_late: {
    urgent: true,
    en: ['Your car is late', 'It is expected at {expected} instead of {due}. We are sorry.'],
    fr: [
      'Votre voiture est en retard',
      'Elle est attendue à {expected} au lieu de {due}. Veuillez nous en excuser.',
    ],
  },
  'car_late.free': {
    urgent: true,
    en: [
      'Your car is late',
      'It is expected at {expected} instead of {due}. You can wait for it, or cancel for free.',
    ],
    fr: [
      'Votre voiture est en retard',
      'Elle est attendue à {expected} au lieu de {due}. Vous pouvez l’attendre, ou annuler sans frais.',
    ],
  },
  car_on_time: {
    en: ['Your car is on time again', 'It is expected at {expected}.'],
    fr: ['Votre voiture est de nouveau à l’heure', 'Elle est attendue à {expected}.'],
  },
  'road_closed.rider': {
    urgent: true,
    en: [
      'A closed road stops your trip',
      '{road} is closed until {until}, with no way round. Move or cancel your trip of {when}, for free.',
    ],
    fr: [
      'Une route fermée empêche votre course',
      '{road} : fermeture jusqu’au {until}, sans déviation. Déplacez ou annulez sans frais votre course du {when}.',
    ],
  },
  'road_closed.driver': {
    urgent: true,
    en: [
      'Road closed: do not drive to this pickup',
      '{road} is closed until {until}, with no way round. The trip of {when} waits for its rider’s choice.',
    ],
    fr: [
      'Route fermée : n’allez pas chercher ce client',
      '{road} : fermeture jusqu’au {until}, sans déviation. La course du {when} attend le choix du client.',
    ],
  },
  'road_closed.ahead': {
    urgent: true,
    en: [
      'A road ahead is closed',
      '{road} is closed until {until}, with no way round. Our team has been told.',
    ],
    fr: [
      'Une route est fermée plus loin',
      '{road} : fermeture jusqu’au {until}, sans déviation. Notre équipe est prévenue.',
    ],
  },
  'road_closed.detour': {
    urgent: true,
    en: [
      'A road is closed on your trip',
      '{road} is closed until {until}. The trip of {when} goes round: {minutes} min more, for about {fare}.',
    ],
    fr: [
      'Une route est fermée sur votre itinéraire',
      '{road} : fermeture jusqu’au {until}. La course du {when} est déviée : {minutes} min de plus, pour environ {fare}.',
    ],
  },
  road_reopened: {
    en: ['The way is clear', 'No closure affects the trip of {when} any more.'],
    fr: ['La voie est libre', 'Plus aucune fermeture ne touche la course du {when}.'],
  },
  'driver_arrived.unsure': {
    en: [
      'Look out for your driver',
      'They report being at the pickup, but the map does not show the car there yet.',
    ],
    fr: [
      'Guettez votre chauffeur',
      'Il indique être au point de départ, mais la carte n’y montre pas encore la voiture.',
    ],
  },
  waiting_ending: {
    urgent: true,
    en: [
      'Your driver cannot wait much longer',
      'The wait ends on {until}. After that, the trip may be cancelled with a fee.',
    ],
    fr: [
      'Votre chauffeur ne pourra plus attendre longtemps',
      'L’attente prend fin le {until}. Ensuite, la course pourra être annulée avec des frais.',
    ],
  },
  'trip_cancelled.no_show': {
    urgent: true,
    en: [
      'Your driver could not find you',
      'The wait has ended, and the trip of {when} is cancelled. The fee is {fee}.',
    ],
    fr: [
      'Votre chauffeur ne vous a pas trouvé',
      'L’attente est terminée et la course du {when} est annulée. Les frais sont de {fee}.',
    ],
  },
  ride_recorded: {
    en: ['Your ride has been recorded', 'The trip of {when} now counts in your earnings.'],
    fr: ['Votre course a été enregistrée', 'La course du {when} compte désormais dans vos gains.'],
  },
};
