// Card networks give their standard reasons in English. Any other is shown as the gateway wrote it.
const BANK_REASONS = new Map([
  ['Insufficient funds', 'provision insuffisante'],
  ['Do not honour', 'paiement non autorisé'],
  ['Expired card', 'carte expirée'],
  ['Exceeds limit', 'plafond atteint'],
]);
const inFrench = (reason) => BANK_REASONS.get(reason) ?? reason;

export default {
  card_declined: {
    status: 402,
    en: ({ reason }) => `Your bank declined the card: ${reason}`,
    fr: ({ reason }) => `Votre banque a refusé la carte : ${inFrench(reason)}`,
  },
  card_expired: {
    en: 'This card has expired.',
    fr: 'Cette carte a expiré.',
  },
  card_in_use: {
    status: 409,
    en: 'This card pays for a trip that has not ended.',
    fr: 'Cette carte règle une course qui n’est pas terminée.',
  },
  payment_unavailable: {
    status: 503,
    en: 'The bank did not answer. Please try again: you will not pay twice.',
    fr: 'La banque n’a pas répondu. Réessayez : vous ne paierez pas deux fois.',
  },
  fee_changed: {
    status: 409,
    en: ({ fee }) => `The cancellation fee is now ${fee}. Please confirm again.`,
    fr: ({ fee }) =>
      `Les frais d’annulation sont maintenant de ${fee}. Merci de confirmer à nouveau.`,
  },
  refund_too_large: {
    en: ({ left }) => `At most ${left} can still be refunded on this trip.`,
    fr: ({ left }) => `Il reste au plus ${left} à rembourser sur cette course.`,
  },
  refund_refused: {
    en: ({ reason }) => `The bank refused the refund: ${reason}`,
    fr: ({ reason }) => `La banque a refusé le remboursement : ${inFrench(reason)}`,
  },
};
