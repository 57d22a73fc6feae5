export default {
  signed_out: {
    status: 401,
    en: 'Please sign in again.',
    fr: 'Merci de vous reconnecter.',
  },
  forbidden: {
    status: 403,
    en: 'Your account cannot do this.',
    fr: 'Votre compte ne permet pas cette action.',
  },
  wrong_code: {
    status: 400,
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
    fr: 'Ce code est erroné ou a expiré. Vérifiez-le, ou demandez-en un nouveau.',
  },
  mail_unavailable: {
    status: 503,
    en: 'We could not send the e-mail. Please try again in a moment.',
    fr: 'L’e-mail n’a pas pu partir. Réessayez dans un instant.',
  },
  awaiting_approval: {
    status: 403,
    en: 'Awaiting approval. You can go online once an operator has approved your account.',
    fr: 'En attente de validation. Vous pourrez passer en ligne dès qu’un opérateur aura validé votre compte.',
  },
  'awaiting_approval.rejected': {
    en: 'Your application was not approved, so you cannot go online.',
    fr: 'Votre candidature n’a pas été retenue : vous ne pouvez pas passer en ligne.',
  },
  already_approved: {
    status: 409,
    en: 'Your application has already been approved.',
    fr: 'Votre candidature a déjà été validée.',
  },
  trip_active: {
    status: 409,
    en: 'You already have a trip under way.',
    fr: 'Vous avez déjà une course en cours.',
  },
  'trip_active.named': {
    en: ({ drop, when }) =>
      `Your trip to ${drop} (${when}) is still active. Finish or cancel it first.`,
    fr: ({ drop, when }) =>
      `Votre course vers ${drop} (${when}) est toujours active. Terminez-la ou annulez-la d’abord.`,
  },
  'trip_active.driver': {
    en: 'This driver still has a trip. Reassign it first.',
    fr: 'Ce chauffeur a encore une course. Réattribuez-la d’abord.',
  },
  limit_reached: {
    en: ({ max }) => `You can have up to ${max} of these. Remove one first.`,
    fr: ({ max }) => `Vous pouvez en avoir ${max} au plus. Supprimez-en d’abord.`,
  },
};
