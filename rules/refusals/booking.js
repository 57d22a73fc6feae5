export default {
  outside_area: {
    en: 'Outside our service area',
    fr: 'Hors de notre zone de service',
  },
  'outside_area.two_airports': {
    en: 'Outside our service area: one end of the trip must be in the French Alps.',
    fr: 'Hors de notre zone de service : le départ ou l’arrivée doit se trouver dans les Alpes françaises.',
  },
  'outside_area.stop': {
    en: ({ number }) => `Outside our service area: stop ${number}.`,
    fr: ({ number }) => `Hors de notre zone de service : arrêt ${number}.`,
  },
  same_place: {
    en: 'The pickup and the drop-off are the same place. For a round trip, add a stop.',
    fr: 'Le départ et l’arrivée sont au même endroit. Pour un aller-retour, ajoutez un arrêt.',
  },
  'same_place.airport': {
    en: 'The pickup and the drop-off are the same place.',
    fr: 'Le départ et l’arrivée sont au même endroit.',
  },
  no_route: {
    en: 'No open road joins these two places at that time.',
    fr: 'Aucune route ouverte ne relie ces deux lieux à cette date.',
  },
  'no_route.far_pickup': {
    en: 'The pickup is more than 1 km from a street where a car can stop.',
    fr: 'Le départ est à plus de 1 km d’une rue où une voiture peut s’arrêter.',
  },
  'no_route.far_drop': {
    en: 'The drop-off is more than 1 km from a street where a car can stop.',
    fr: 'L’arrivée est à plus de 1 km d’une rue où une voiture peut s’arrêter.',
  },
  'no_route.far_stop': {
    en: ({ number }) => `Stop ${number} is more than 1 km from a street where a car can stop.`,
    fr: ({ number }) =>
      `L’arrêt ${number} est à plus de 1 km d’une rue où une voiture peut s’arrêter.`,
  },
  too_many_stops: {
    en: 'A trip has at most 5 stops.',
    fr: 'Une course compte au plus 5 arrêts.',
  },
  invalid_stay: {
    en: 'Give a stay in whole minutes, up to 12 hours.',
    fr: 'Indiquez une attente en minutes entières, jusqu’à 12 heures.',
  },
  outing_too_long: {
    en: ({ over }) =>
      `With its stays, a trip lasts at most 12 hours. This one is ${over} min over.`,
    fr: ({ over }) =>
      `Attentes comprises, une course dure au plus 12 heures. Celle-ci dépasse de ${over} min.`,
  },
  too_soon: {
    en: 'A scheduled trip must be at least 30 minutes ahead.',
    fr: 'Une course programmée se réserve au moins 30 minutes à l’avance.',
  },
  'too_soon.arrival': {
    en: ({ when }) => `We cannot get you there that soon. The earliest arrival is ${when}.`,
    fr: ({ when }) => `Nous ne pouvons pas y être si tôt. Arrivée au plus tôt : ${when}.`,
  },
  too_far_ahead: {
    en: 'A scheduled trip can be at most 90 days ahead.',
    fr: 'Une course programmée se réserve au plus 90 jours à l’avance.',
  },
  quote_expired: {
    status: 409,
    en: 'This price has expired. Please check the new one.',
    fr: 'Ce prix a expiré. Merci de vérifier le nouveau.',
  },
  'quote_expired.road_closed': {
    en: ({ name }) => `${name} has just closed. Please check the new route and price.`,
    fr: ({ name }) =>
      `Une route vient de fermer (${name}). Merci de vérifier le nouvel itinéraire et son prix.`,
  },
  quote_mismatch: {
    en: 'A scheduled trip needs a quote with a pickup time.',
    fr: 'Une course programmée demande un devis avec une heure de départ.',
  },
  not_changeable: {
    en: 'That field cannot be changed here. New ends, stops or a new time come as a quoteId.',
    fr: 'Ce champ ne se modifie pas ici. Les lieux, les arrêts et l’heure passent par un quoteId.',
  },
  'invalid_passengers.party': {
    en: 'Two cars take 14 passengers at most.',
    fr: 'Deux voitures accueillent au plus 14 passagers.',
  },
  invalid_child_seats: {
    en: 'Give 0 to 7 child seats of each size: infant, child or booster.',
    fr: 'Indiquez de 0 à 7 sièges enfant par taille : infant, child ou booster.',
  },
  too_many_child_seats: {
    en: 'There are more child seats than passengers. Count the children as passengers too.',
    fr: 'Il y a plus de sièges enfant que de passagers. Comptez aussi les enfants.',
  },
  invalid_landing: {
    en: 'The flight must land in the 24 hours before the pickup.',
    fr: 'Le vol doit atterrir dans les 24 heures qui précèdent le départ.',
  },
  already_paired: {
    status: 409,
    en: 'That trip already has its second car.',
    fr: 'Cette course a déjà sa seconde voiture.',
  },
};
