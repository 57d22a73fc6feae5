export default {
  renewal_declined: {
    urgent: true,
    en: ['Your card was declined', 'Choose another card to keep your trip of {when}.'],
    fr: [
      'Votre carte a été refusée',
      'Choisissez une autre carte pour garder votre course du {when}.',
    ],
  },
  renewal_challenged: {
    urgent: true,
    en: ['Your bank needs you', 'Confirm the payment in the app to keep your trip of {when}.'],
    fr: [
      'Votre banque a besoin de vous',
      'Confirmez le paiement dans l’application pour garder votre course du {when}.',
    ],
  },
  payment_owed: {
    urgent: true,
    en: ['A payment did not go through', '{amount} is still to pay for your trip of {when}.'],
    fr: ['Un paiement n’a pas abouti', 'Il reste {amount} à payer pour votre course du {when}.'],
  },
  refunded: {
    en: ['{amount} refunded', 'The refund for your trip of {when} has been sent to your card.'],
    fr: [
      'Remboursement de {amount}',
      'Le remboursement de votre course du {when} a été envoyé sur votre carte.',
    ],
  },
  refund_failed: {
    urgent: true,
    en: [
      'Your refund did not go through',
      'The bank refused the refund of {amount} for your trip of {when}. Our team has been told.',
    ],
    fr: [
      'Votre remboursement n’a pas abouti',
      'La banque a refusé le remboursement de {amount} pour votre course du {when}. Notre équipe est prévenue.',
    ],
  },
};
