const counted = (one, many) => (count) => `${count} ${count > 1 ? many : one}`;

/** Each piece of news has its subject and its first sentence, for the rider and for the passenger. */
export const LETTER_TEXTS = {
  en: {
    subject: {
      booked: 'Trip booked',
      changed: 'Trip changed',
      cancelled: 'Trip cancelled',
      withdrawn: 'Trip cancelled',
    },
    rider: {
      booked: () => 'Your trip is booked.',
      changed: () => 'Your trip has changed. This is how it now stands.',
      cancelled: () => 'This trip has been cancelled. No car will come.',
    },
    passenger: {
      booked: (booker) => `${booker} has booked a chauffeur for you. You have nothing to pay.`,
      changed: (booker) => `The trip that ${booker} booked for you has changed.`,
      cancelled: (booker) =>
        `The trip that ${booker} booked for you is cancelled. No car will come.`,
      withdrawn: (booker) => `The trip that ${booker} booked is no longer in your name.`,
    },
    somebody: 'Somebody',
    link: {
      rider: 'See, change or cancel it',
      passenger: 'See the meeting point and follow the car, with no account',
    },
    pair: (label, value) => `${label}: ${value}`,
    labels: {
      when: 'When',
      pickup: 'Pickup',
      meetingPoint: 'Meeting point',
      stop: 'Stop',
      drop: 'Drop-off',
      flight: 'Flight',
      passenger: 'Passenger',
      car: 'Car',
      party: 'On board',
      fare: 'Fare',
      freeUntil: 'Free cancellation until',
      fee: 'Cancellation fee',
    },
    inAlps: (time) => `${time} (Alpine time)`,
    now: 'as soon as a driver can come',
    classes: { sedan: 'Sedan', van: 'Van' },
    skis: 'skis',
    counts: {
      passengers: counted('passenger', 'passengers'),
      luggage: counted('bag', 'bags'),
      infant: counted('infant seat', 'infant seats'),
      child: counted('child seat', 'child seats'),
      booster: counted('booster', 'boosters'),
    },
  },
  fr: {
    subject: {
      booked: 'Course réservée',
      changed: 'Course modifiée',
      cancelled: 'Course annulée',
      withdrawn: 'Course annulée',
    },
    rider: {
      booked: () => 'Votre course est réservée.',
      changed: () => 'Votre course a été modifiée. La voici à jour.',
      cancelled: () => 'Cette course a été annulée. Aucune voiture ne viendra.',
    },
    passenger: {
      booked: (booker) => `${booker} vous a réservé un chauffeur. Vous n’avez rien à payer.`,
      changed: (booker) => `La course réservée pour vous par ${booker} a été modifiée.`,
      cancelled: (booker) =>
        `La course réservée pour vous par ${booker} est annulée. Aucune voiture ne viendra.`,
      withdrawn: (booker) => `La course réservée par ${booker} n’est plus à votre nom.`,
    },
    somebody: 'Quelqu’un',
    link: {
      rider: 'Pour la voir, la modifier ou l’annuler',
      passenger: 'Pour voir le point de rendez-vous et suivre la voiture, sans compte',
    },
    pair: (label, value) => `${label} : ${value}`,
    labels: {
      when: 'Quand',
      pickup: 'Départ',
      meetingPoint: 'Rendez-vous',
      stop: 'Arrêt',
      drop: 'Arrivée',
      flight: 'Vol',
      passenger: 'Passager',
      car: 'Voiture',
      party: 'À bord',
      fare: 'Prix',
      freeUntil: 'Annulation gratuite jusqu’au',
      fee: 'Frais d’annulation',
    },
    inAlps: (time) => `${time} (heure des Alpes)`,
    now: 'dès qu’un chauffeur peut venir',
    classes: { sedan: 'Berline', van: 'Van' },
    skis: 'skis',
    counts: {
      passengers: counted('passager', 'passagers'),
      luggage: counted('bagage', 'bagages'),
      infant: counted('siège bébé', 'sièges bébé'),
      child: counted('siège enfant', 'sièges enfant'),
      booster: counted('rehausseur', 'rehausseurs'),
    },
  },
};
