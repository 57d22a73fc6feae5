export default {
  'no_route.closed_until': {
    en: ({ road, until }) => `No open road joins these places: ${road} is closed until ${until}.`,
    fr: ({ road, until }) =>
      `Aucune route ouverte ne relie ces lieux. ${road} : fermeture jusqu’au ${until}.`,
  },
  'no_route.arrival': {
    en: ({ road, until, when }) =>
      `${road} is closed until ${until}. The earliest arrival after that is ${when}.`,
    fr: ({ road, until, when }) =>
      `${road} : fermeture jusqu’au ${until}. Première arrivée possible ensuite : ${when}.`,
  },
  'no_route.never_open': {
    en: ({ road }) => `No open road joins these places: ${road} is closed to our cars all year.`,
    fr: ({ road }) =>
      `Aucune route ouverte ne relie ces lieux. ${road} : nos voitures n’y passent jamais.`,
  },
  order_in_past: {
    en: 'That period is already over. Choose an end in the future.',
    fr: 'Cette période est déjà passée. Choisissez une fin à venir.',
  },
  not_a_flight: {
    en: 'Only a scheduled pickup at an airport can be moved for a late flight.',
    fr: 'Seul un départ programmé depuis un aéroport peut être décalé pour un vol en retard.',
  },
  invalid_delay: {
    en: ({ booked }) =>
      `The new pickup must be in the future, and not before the time booked (${booked}).`,
    fr: ({ booked }) =>
      `Le nouveau départ doit être à venir, et pas avant l’heure réservée (${booked}).`,
  },
  'invalid_delay.too_long': {
    en: ({ booked }) =>
      `A late flight moves the pickup by at most 24 hours from the time booked (${booked}).`,
    fr: ({ booked }) =>
      `Un vol en retard décale le départ de 24 heures au plus après l’heure réservée (${booked}).`,
  },
  no_closure: {
    status: 409,
    en: 'No closure affects this trip any more: it goes ahead as booked.',
    fr: 'Plus aucune fermeture ne touche cette course : elle a lieu comme prévu.',
  },
  still_waiting: {
    status: 409,
    en: ({ until }) => `The rider still has time: the wait ends on ${until}.`,
    fr: ({ until }) => `Le client a encore du temps : l’attente prend fin le ${until}.`,
  },
  not_at_pickup: {
    status: 409,
    en: 'Your position is not at the pickup. If it is wrong, write to support, who can declare the no-show.',
    fr: 'Votre position n’est pas au point de départ. Si elle est fausse, écrivez à l’assistance, qui peut déclarer l’absence.',
  },
  trip_reassigned: {
    status: 409,
    en: 'This trip is no longer yours.',
    fr: 'Cette course ne vous est plus attribuée.',
  },
  no_ride_reported: {
    status: 409,
    en: 'This driver has not reported driving this trip.',
    fr: 'Ce chauffeur n’a pas déclaré avoir effectué cette course.',
  },
};
