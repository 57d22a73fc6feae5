export default {
  shift_too_long: {
    en: ({ maxShiftHours }) => `A shift lasts at most ${maxShiftHours} hours.`,
    fr: ({ maxShiftHours }) => `Un service dure au plus ${maxShiftHours} heures.`,
  },
  shift_too_close: {
    status: 409,
    en: ({ restHours }) => `Leave ${restHours} hours of rest between two shifts.`,
    fr: ({ restHours }) => `Laissez ${restHours} heures de repos entre deux services.`,
  },
  shift_in_past: {
    en: 'That time has already passed.',
    fr: 'Ce créneau est déjà passé.',
  },
  shift_too_far_ahead: {
    en: 'Shifts can be entered up to a year ahead.',
    fr: 'Les services se saisissent jusqu’à un an à l’avance.',
  },
  base_needed: {
    en: 'Choose the base that the shift starts from.',
    fr: 'Choisissez la base de départ du service.',
  },
  base_off_road: {
    en: 'This base is too far from the roads that we serve.',
    fr: 'Cette base est trop loin des routes que nous desservons.',
  },
  driver_needed: {
    en: 'Say which driver this is for.',
    fr: 'Indiquez de quel chauffeur il s’agit.',
  },
  reservation_gone: {
    status: 409,
    en: 'This trip is no longer reserved for you.',
    fr: 'Cette course ne vous est plus réservée.',
  },
};
