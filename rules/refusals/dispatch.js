export default {
  offer_gone: {
    status: 409,
    en: 'This offer is no longer open.',
    fr: 'Cette offre n’est plus disponible.',
  },
  already_assigned: {
    status: 409,
    en: 'A driver has just taken this trip.',
    fr: 'Un chauffeur vient de prendre cette course.',
  },
  driver_busy: {
    status: 409,
    en: 'This driver has another trip at that time.',
    fr: 'Ce chauffeur a une autre course à ce moment-là.',
  },
  driver_unsuitable: {
    en: 'This driver is not approved, or the vehicle does not fit the trip.',
    fr: 'Ce chauffeur n’est pas validé, ou son véhicule ne convient pas à la course.',
  },
  'driver_unsuitable.no_road': {
    en: 'No open road leads this driver to the pickup.',
    fr: 'Aucune route ouverte ne mène ce chauffeur au point de départ.',
  },
};
