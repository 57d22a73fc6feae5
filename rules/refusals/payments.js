// Card networks give their standard reasons in English. Any other is shown as the gateway wrote it.
const BANK_REASONS = new Map([
  ['Insufficient funds', 'provision insuffisante'],
  ['Do not honour', 'paiement non autorisé'],
  ['Expired card', 'carte expirée'],
  ['Exceeds limit', 'plafond atteint'],
  ['Authentication required', 'authentification requise'],
  ['Authentication failed', 'échec de l’authentification'],
  ['Authentication expired', 'délai d’authentification dépassé'],
]);
const inFrench = (reason) => BANK_REASONS.get(reason) ?? reason;

export default {
  card_declined: {
    status: 402,
    en: ({ reason }) => `Your bank declined the card: ${reason}`,
    fr: ({ reason }) => `Votre banque a refusé la carte : ${inFrench(reason)}`,
  },
  authentication_required: {
    status: 402,
    en: 'Your bank asks you to confirm this payment on its own page.',
    fr: 'Votre banque vous demande de confirmer ce paiement sur sa page.',
  },
  'authentication_required.card': {
    en: 'Give your card on the bank’s secure page.',
    fr: 'Saisissez votre carte sur la page sécurisée de la banque.',
  },
  rider_needed: {
    status: 402,
    en: 'The bank wants the rider to confirm this payment. Ask them to make the change in their app.',
    fr: 'La banque demande que le client confirme ce paiement. Invitez-le à faire la modification dans son application.',
  },
  'wrong_card_entry.number': {
    en: 'Cards are given on the bank’s own page. Please update the app.',
    fr: 'Les cartes se saisissent sur la page de la banque. Merci de mettre l’application à jour.',
  },
  'wrong_card_entry.page': {
    en: 'The bank has no page for cards. Give the card in the app.',
    fr: 'La banque n’a pas de page pour les cartes. Saisissez la carte dans l’application.',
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
  'payment_unavailable.deciding': {
    en: 'Your bank has not decided yet. Please try again in a moment: you will not pay twice.',
    fr: 'Votre banque n’a pas encore décidé. Réessayez dans un instant : vous ne paierez pas deux fois.',
  },
  charge_pending: {
    status: 409,
    en: 'The bank has not yet said whether this sum was paid. Please wait for its answer.',
    fr: 'La banque n’a pas encore dit si cette somme a été payée. Merci d’attendre sa réponse.',
  },
  nothing_owed: {
    status: 409,
    en: 'Nothing is owed on this trip.',
    fr: 'Il ne reste rien à payer sur cette course.',
  },
  fee_changed: {
    status: 409,
    en: ({ fee }) => `The cancellation fee is now ${fee}. Please confirm again.`,
    fr: ({ fee }) =>
      `Les frais d’annulation sont maintenant de ${fee}. Merci de confirmer à nouveau.`,
  },
  no_invoice: {
    status: 404,
    en: 'This trip has no invoice, since nothing has been charged for it.',
    fr: 'Cette course n’a pas de facture, car rien n’a été débité.',
  },
  invalid_vat_number: {
    en: 'A VAT number starts with its country, such as FR40123456824.',
    fr: 'Un numéro de TVA commence par son pays, par exemple FR40123456824.',
  },
  invalid_siren: {
    en: 'A SIREN has 9 digits, and a SIRET 14. Only French companies have one.',
    fr: 'Un SIREN a 9 chiffres, et un SIRET 14. Seules les sociétés françaises en ont un.',
  },
  invalid_period: {
    en: 'Give each day of the period as year-month-day, such as 2027-02-01.',
    fr: 'Indiquez chaque jour de la période sous la forme année-mois-jour, par exemple 2027-02-01.',
  },
  'invalid_period.reversed': {
    en: 'The period ends before it starts.',
    fr: 'La période se termine avant de commencer.',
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
