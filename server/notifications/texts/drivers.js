export default {
  application_approved: {
    en: ['You are approved to drive', 'Enter your shifts, or go online.'],
    fr: ['Votre candidature est validée', 'Saisissez vos horaires, ou passez en ligne.'],
  },
  application_rejected: {
    en: [
      'Your application was not approved',
      'You can correct it and send it again, or write to support.',
    ],
    fr: [
      'Votre candidature n’a pas été retenue',
      'Vous pouvez la corriger et la renvoyer, ou écrire à l’assistance.',
    ],
  },
  suspended: {
    en: [
      'Your driving is suspended',
      'Your coming trips go to other drivers. Write to support to know more.',
    ],
    fr: [
      'Votre activité est suspendue',
      'Vos prochaines courses passent à d’autres chauffeurs. Écrivez à l’assistance pour en savoir plus.',
    ],
    urgent: true,
  },
  reinstated: {
    en: ['You can drive again', 'Your suspension has ended, and your shifts count again.'],
    fr: [
      'Vous pouvez de nouveau conduire',
      'Votre suspension est levée, et vos horaires comptent de nouveau.',
    ],
  },
  car_changed: {
    en: ['Your car has been changed', 'An operator has put another car on your account.'],
    fr: [
      'Votre véhicule a été modifié',
      'Un opérateur a enregistré un autre véhicule sur votre compte.',
    ],
  },
  papers_expiring: {
    en: [
      'Your {paper} expires on {date}',
      'No trip is planned for you past that day. Enter the new date once you have it.',
    ],
    fr: [
      'Votre {paper} expire le {date}',
      'Aucune course ne vous est attribuée après ce jour. Saisissez la nouvelle date dès que vous l’avez.',
    ],
  },
  papers_expired: {
    en: ['Your {paper} has expired', 'You get no trips until you enter its new date.'],
    fr: [
      'Votre {paper} a expiré',
      'Vous ne recevez plus de courses tant que sa nouvelle date n’est pas saisie.',
    ],
    urgent: true,
  },
};

export const PAPER_NAMES = {
  licence: { en: 'driving licence', fr: 'permis de conduire' },
  professionalCard: { en: 'professional card', fr: 'carte professionnelle' },
  insurance: { en: 'insurance', fr: 'assurance' },
};
