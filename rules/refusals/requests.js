export default {
  invalid_request: {
    status: 400,
    en: ({ field, problem }) => `Invalid ${field}: ${problem}`,
    fr: ({ field, problem }) => `Champ ${field} invalide : ${problem}`,
  },
  'invalid_request.unreadable': {
    en: 'The request is not valid JSON, or its address is malformed.',
    fr: 'La requête n’est pas du JSON valide, ou son adresse est mal formée.',
  },
  too_large: {
    status: 413,
    en: 'The request is too large.',
    fr: 'La requête est trop volumineuse.',
  },
  unsupported_type: {
    status: 415,
    en: 'Send the request as application/json.',
    fr: 'Envoyez la requête en application/json.',
  },
  rate_limited: {
    status: 429,
    en: ({ minutes }) => `Too many requests. Please try again in ${minutes} min.`,
    fr: ({ minutes }) => `Trop de demandes. Réessayez dans ${minutes} min.`,
  },
  'rate_limited.codes': {
    en: ({ minutes }) =>
      `We have just sent a code: use the latest e-mail, or ask for another in ${minutes} min.`,
    fr: ({ minutes }) =>
      `Un code vient de partir : utilisez le dernier e-mail, ou redemandez-en un dans ${minutes} min.`,
  },
  'rate_limited.guesses': {
    en: ({ minutes }) =>
      `Too many wrong codes. Use the backup code in the e-mail, or try again in ${minutes} min.`,
    fr: ({ minutes }) =>
      `Trop de codes erronés. Utilisez le code de secours de l’e-mail, ou réessayez dans ${minutes} min.`,
  },
  'invalid_email.rejected': {
    en: 'That address does not take e-mail. Please check it.',
    fr: 'Cette adresse ne reçoit pas d’e-mails. Merci de la vérifier.',
  },
  not_found: {
    status: 404,
    en: 'We could not find that.',
    fr: 'Nous ne trouvons pas cet élément.',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    fr: 'Un problème est survenu de notre côté. Merci de réessayer.',
  },
  refused: {
    en: 'The server refused this request.',
    fr: 'Le serveur a refusé cette demande.',
  },
  idempotency_key_reused: {
    en: 'This Idempotency-Key was already used for another request.',
    fr: 'Cette clé Idempotency-Key a déjà servi pour une autre requête.',
  },
  update_required: {
    status: 426,
    en: 'This version of the app is too old. Please update it.',
    fr: 'Cette version de l’application est trop ancienne. Merci de la mettre à jour.',
  },
};
