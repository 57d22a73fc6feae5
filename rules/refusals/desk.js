export default {
  recipient_needed: {
    status: 400,
    en: 'Choose the rider or the driver to write to.',
    fr: 'Choisissez le client ou le chauffeur à qui écrire.',
  },
  not_approved: {
    status: 409,
    en: 'This driver’s application has not been approved.',
    fr: 'La candidature de ce chauffeur n’a pas été validée.',
  },
  not_operator: {
    status: 409,
    en: 'That address is not an operator’s.',
    fr: 'Cette adresse n’est pas celle d’un opérateur.',
  },
};
