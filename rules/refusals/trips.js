export default {
  trip_cancelled: {
    status: 409,
    en: 'This trip has been cancelled.',
    fr: 'Cette course a été annulée.',
  },
  trip_ended: {
    status: 409,
    en: 'This trip has ended.',
    fr: 'Cette course est terminée.',
  },
  trip_started: {
    status: 409,
    en: 'This trip has already started.',
    fr: 'Cette course a déjà commencé.',
  },
  wrong_step: {
    status: 409,
    en: 'The trip is not at that step.',
    fr: 'La course n’en est pas à cette étape.',
  },
  too_late_to_change: {
    status: 409,
    en: 'This trip can no longer be changed, as its driver is being sent.',
    fr: 'Cette course ne peut plus être modifiée : son chauffeur est en cours d’envoi.',
  },
  not_tracking: {
    status: 409,
    en: 'The car can be followed from acceptance until the trip ends.',
    fr: 'La voiture peut être suivie de l’acceptation à la fin de la course.',
  },
  chat_closed: {
    status: 409,
    en: 'Chat is open from acceptance until the trip ends.',
    fr: 'La discussion est ouverte de l’acceptation à la fin de la course.',
  },
  not_completed: {
    status: 409,
    en: 'A trip can be rated once it is completed.',
    fr: 'Une course peut être notée une fois terminée.',
  },
  already_rated: {
    status: 409,
    en: 'You have already rated this trip.',
    fr: 'Vous avez déjà noté cette course.',
  },
};
