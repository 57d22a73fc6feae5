export default {
  renewal_declined: {
    en: ['Your card was declined', 'Choose another card to keep your trip of {when}.'],
    fr: [
      'Votre carte a été refusée',
      'Choisissez une autre carte pour garder votre course du {when}.',
    ],
  },
};
