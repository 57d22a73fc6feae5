/** The preset reasons for a cancellation. A trip stores the code, and each reader gets their own words. */
const REASONS = {
  rider_absent: { en: 'Rider not there', fr: 'Client absent' },
  road_blocked: { en: 'Road blocked', fr: 'Route bloquée' },
  vehicle_problem: { en: 'Vehicle problem', fr: 'Problème de véhicule' },
  too_much_luggage: { en: 'Too much luggage', fr: 'Trop de bagages' },
  late_car: {
    en: 'The car was more than 15 minutes late',
    fr: 'La voiture avait plus de 15 minutes de retard',
  },
  no_card: {
    en: 'The bank would not hold the fare on the card',
    fr: 'La banque n’a pas réservé le prix sur la carte',
  },
  road_closed: { en: 'A road on the way was closed', fr: 'Une route de l’itinéraire était fermée' },
};

/** An absent rider is a no-show, and no reason to send another driver. */
export const GIVE_UP_REASONS = ['road_blocked', 'vehicle_problem', 'too_much_luggage'];

// Older trips hold a preset's words, in the driver's language.
const CODES = new Map(
  Object.entries(REASONS).flatMap(([code, { en, fr }]) => [code, en, fr].map((key) => [key, code])),
);

/** Null for a reason in somebody's own words. */
export const reasonCode = (reason) => CODES.get(reason) ?? null;

export const reasonText = (reason, language) => REASONS[reasonCode(reason)]?.[language] ?? reason;
