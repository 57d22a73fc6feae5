// Card networks give their standard reasons in English. Any other is shown as the gateway wrote it.
const BANK_REASONS = new Map([
  ['Insufficient funds', 'provision insuffisante'],
  ['Do not honour', 'paiement non autorisé'],
  ['Expired card', 'carte expirée'],
  ['Exceeds limit', 'plafond atteint'],
]);
const inFrench = (reason) => BANK_REASONS.get(reason) ?? reason;

export default {
  // Fields
  required: 'Merci de remplir ce champ.',
  too_long: 'Ce texte est trop long.',
  unreadable_text: 'Ce texte contient un caractère illisible.',
  invalid_time: 'Indiquez une date et une heure réelles, avec leur fuseau.',
  skipped_time: 'Cette heure n’existe pas : on passe à l’heure d’été cette nuit-là.',
  two_times: 'Indiquez une heure de départ ou d’arrivée, pas les deux.',
  ends_before_start: 'La fin doit venir après le début.',
  invalid_email: 'Saisissez une adresse e-mail comme nom@example.com.',
  invalid_code: 'Le code comporte six chiffres.',
  invalid_phone: 'Saisissez un numéro de téléphone, avec son indicatif s’il n’est pas français.',
  invalid_seats: 'Indiquez de 1 à 8 places, sans celle du chauffeur.',
  invalid_card_number: 'Vérifiez le numéro de la carte.',
  invalid_expiry: 'Saisissez la date d’expiration figurant sur la carte.',
  invalid_cvc: 'Le cryptogramme comporte 3 ou 4 chiffres.',
  invalid_flight_number:
    'Un numéro de vol comporte 2 lettres ou chiffres, puis 1 à 4 chiffres, comme LX1234.',
  'invalid_flight_number.three_letters':
    'Utilisez le code à deux caractères de la compagnie : U21234 pour EZY1234, ou LX1234 pour SWR1234.',
  'invalid_flight_number.missing': 'Un trajet aéroport demande un numéro de vol, comme LX1234.',
  invalid_passengers: 'Choisissez de 1 à 7 passagers.',
  too_many_passengers: 'Une Berline accueille jusqu’à 4 passagers. Choisissez le Van.',
  invalid_luggage: 'Choisissez de 0 à 10 bagages.',
  note_too_long: 'Limitez-vous à 300 caractères.',
  message_too_long: 'Un message est limité à 1000 caractères.',
  invalid_amount: 'Saisissez un montant supérieur à zéro.',

  // Requests
  invalid_request: ({ field, problem }) => `Champ ${field} invalide : ${problem}`,
  'invalid_request.unreadable':
    'La requête n’est pas du JSON valide, ou son adresse est mal formée.',
  too_large: 'La requête est trop volumineuse.',
  unsupported_type: 'Envoyez la requête en application/json.',
  rate_limited: 'Trop de demandes. Patientez un instant, puis réessayez.',
  not_found: 'Nous ne trouvons pas cet élément.',
  server_error: 'Un problème est survenu de notre côté. Merci de réessayer.',
  refused: 'Le serveur a refusé cette demande.',

  // Accounts
  signed_out: 'Merci de vous reconnecter.',
  forbidden: 'Votre compte ne permet pas cette action.',
  wrong_code: 'Ce code est erroné ou a expiré. Vérifiez-le, ou demandez-en un nouveau.',
  mail_unavailable: 'L’e-mail n’a pas pu partir. Réessayez dans un instant.',
  awaiting_approval:
    'En attente de validation. Vous pourrez passer en ligne dès qu’un opérateur aura validé votre compte.',
  'awaiting_approval.rejected':
    'Votre candidature n’a pas été retenue : vous ne pouvez pas passer en ligne.',
  already_approved: 'Votre candidature a déjà été validée.',
  trip_active: 'Vous avez déjà une course en cours.',
  'trip_active.named': ({ drop, when }) =>
    `Votre course vers ${drop} (${when}) est toujours active. Terminez-la ou annulez-la d’abord.`,
  'trip_active.driver': 'Ce chauffeur a encore une course. Réattribuez-la d’abord.',
  limit_reached: ({ max }) => `Vous pouvez en avoir ${max} au plus. Supprimez-en d’abord.`,

  // Quotes and booking
  outside_area: 'Hors de notre zone de service',
  'outside_area.two_airports':
    'Hors de notre zone de service : le départ ou l’arrivée doit se trouver dans les Alpes françaises.',
  same_place: 'Le départ et l’arrivée sont au même endroit.',
  no_route: 'Aucune route ouverte ne relie ces deux lieux à cette date.',
  'no_route.closed': ({ name }) =>
    `Aucune route ouverte ne relie ces deux lieux à cette date. Fermeture : ${name}.`,
  'no_route.far_pickup': 'Le départ est à plus de 1 km d’une rue où une voiture peut s’arrêter.',
  'no_route.far_drop': 'L’arrivée est à plus de 1 km d’une rue où une voiture peut s’arrêter.',
  too_soon: 'Une course programmée se réserve au moins 30 minutes à l’avance.',
  too_far_ahead: 'Une course programmée se réserve au plus 90 jours à l’avance.',
  quote_expired: 'Ce prix a expiré. Merci de vérifier le nouveau.',
  'quote_expired.road_closed': ({ name }) =>
    `Une route vient de fermer (${name}). Merci de vérifier le nouvel itinéraire et son prix.`,
  quote_mismatch: 'Ce devis ne correspond pas à un nouvel horaire de cette course.',

  // Payment
  card_declined: ({ reason }) => `Votre banque a refusé la carte : ${inFrench(reason)}`,
  card_expired: 'Cette carte a expiré.',
  card_in_use: 'Cette carte règle une course qui n’est pas terminée.',
  payment_unavailable: 'La banque n’a pas répondu. Réessayez : vous ne paierez pas deux fois.',
  fee_changed: ({ fee }) =>
    `Les frais d’annulation sont maintenant de ${fee}. Merci de confirmer à nouveau.`,
  refund_too_large: ({ left }) => `Il reste au plus ${left} à rembourser sur cette course.`,
  refund_refused: ({ reason }) => `La banque a refusé le remboursement : ${inFrench(reason)}`,

  // Trips
  trip_cancelled: 'Cette course a été annulée.',
  trip_ended: 'Cette course est terminée.',
  trip_started: 'Cette course a déjà commencé.',
  wrong_step: 'La course n’en est pas à cette étape.',
  too_late_to_change:
    'Cette course ne peut plus être modifiée : son chauffeur est en cours d’envoi.',
  offer_gone: 'Cette offre n’est plus disponible.',
  already_assigned: 'Un chauffeur vient de prendre cette course.',
  driver_busy: 'Ce chauffeur a une autre course à ce moment-là.',
  driver_unsuitable: 'Ce chauffeur n’est pas validé, ou son véhicule ne convient pas à la course.',
  not_tracking: 'La voiture peut être suivie de l’acceptation à la fin de la course.',
  chat_closed: 'La discussion est ouverte de l’acceptation à la fin de la course.',
  not_completed: 'Une course peut être notée une fois terminée.',
  already_rated: 'Vous avez déjà noté cette course.',
};
