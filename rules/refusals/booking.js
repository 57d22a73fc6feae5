export default {
  outside_area: {
    en: 'Outside our service area',
    fr: 'Hors de notre zone de service',
  },
  'outside_area.two_airports': {
    en: 'Outside our service area: one end of the trip must be in the French Alps.',
    fr: 'Hors de notre zone de service : le départ ou l’arrivée doit se trouver dans les Alpes françaises.',
  },
  same_place: {
    en: 'The pickup and the drop-off are the same place.',
    fr: 'Le départ et l’arrivée sont au même endroit.',
  },
  no_route: {
    en: 'No open road joins these two places at that time.',
    fr: 'Aucune route ouverte ne relie ces deux lieux à cette date.',
  },
  'no_route.closed': {
    en: ({ name }) => `No open road joins these two places: ${name} is closed on that date.`,
    fr: ({ name }) =>
      `Aucune route ouverte ne relie ces deux lieux à cette date. Fermeture : ${name}.`,
  },
  'no_route.far_pickup': {
    en: 'The pickup is more than 1 km from a street where a car can stop.',
    fr: 'Le départ est à plus de 1 km d’une rue où une voiture peut s’arrêter.',
  },
  'no_route.far_drop': {
    en: 'The drop-off is more than 1 km from a street where a car can stop.',
    fr: 'L’arrivée est à plus de 1 km d’une rue où une voiture peut s’arrêter.',
  },
  too_soon: {
    en: 'A scheduled trip must be at least 30 minutes ahead.',
    fr: 'Une course programmée se réserve au moins 30 minutes à l’avance.',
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
    en: 'That quote is not a new time for this trip.',
    fr: 'Ce devis ne correspond pas à un nouvel horaire de cette course.',
  },
};
