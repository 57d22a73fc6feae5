export default {
  required: {
    en: 'Please fill this in.',
    fr: 'Merci de remplir ce champ.',
  },
  too_long: {
    en: 'This text is too long.',
    fr: 'Ce texte est trop long.',
  },
  unreadable_text: {
    en: 'This text has a character that we cannot read.',
    fr: 'Ce texte contient un caractère illisible.',
  },
  invalid_time: {
    en: 'Give a real date and time, with its time zone.',
    fr: 'Indiquez une date et une heure réelles, avec leur fuseau.',
  },
  skipped_time: {
    en: 'That time does not exist: the clocks go forward that night.',
    fr: 'Cette heure n’existe pas : on passe à l’heure d’été cette nuit-là.',
  },
  two_times: {
    en: 'Give a pickup time or an arrival time, not both.',
    fr: 'Indiquez une heure de départ ou d’arrivée, pas les deux.',
  },
  ends_before_start: {
    en: 'The end must come after the start.',
    fr: 'La fin doit venir après le début.',
  },
  invalid_email: {
    en: 'Enter an e-mail address such as name@example.com.',
    fr: 'Saisissez une adresse e-mail comme nom@example.com.',
  },
  invalid_code: {
    en: 'The code has six digits.',
    fr: 'Le code comporte six chiffres.',
  },
  invalid_phone: {
    en: 'Enter a phone number, with its country code if it is not French.',
    fr: 'Saisissez un numéro de téléphone, avec son indicatif s’il n’est pas français.',
  },
  invalid_seats: {
    en: 'Give 1 to 8 seats, without the driver’s.',
    fr: 'Indiquez de 1 à 8 places, sans celle du chauffeur.',
  },
  invalid_card_number: {
    en: 'Check the card number.',
    fr: 'Vérifiez le numéro de la carte.',
  },
  invalid_expiry: {
    en: 'Enter the expiry date as it is on the card.',
    fr: 'Saisissez la date d’expiration figurant sur la carte.',
  },
  invalid_cvc: {
    en: 'The security code has 3 or 4 digits.',
    fr: 'Le cryptogramme comporte 3 ou 4 chiffres.',
  },
  invalid_flight_number: {
    en: 'A flight number is 2 letters or digits, then 1 to 4 digits, such as LX1234.',
    fr: 'Un numéro de vol comporte 2 lettres ou chiffres, puis 1 à 4 chiffres, comme LX1234.',
  },
  'invalid_flight_number.three_letters': {
    en: 'We do not know that airline. Use its two-character code, as in LX1234 for SWR1234.',
    fr: 'Nous ne connaissons pas cette compagnie. Utilisez son code à deux caractères, comme LX1234 pour SWR1234.',
  },
  'invalid_flight_number.missing': {
    en: 'An airport trip needs a flight number, such as LX1234.',
    fr: 'Une course aéroport demande un numéro de vol, comme LX1234.',
  },
  invalid_passengers: {
    en: 'Choose 1 to 7 passengers. A larger party takes two cars.',
    fr: 'Choisissez de 1 à 7 passagers. Au-delà, il faut deux voitures.',
  },
  too_many_passengers: {
    en: 'A Sedan takes up to 4 passengers. Choose the Van.',
    fr: 'Une Berline accueille jusqu’à 4 passagers. Choisissez le Van.',
  },
  invalid_luggage: {
    en: 'Choose 0 to 10 bags.',
    fr: 'Choisissez de 0 à 10 bagages.',
  },
  note_too_long: {
    en: 'Keep it to 300 characters.',
    fr: 'Limitez-vous à 300 caractères.',
  },
  message_too_long: {
    en: 'A message is limited to 1000 characters.',
    fr: 'Un message est limité à 1000 caractères.',
  },
  invalid_amount: {
    en: 'Enter an amount above zero.',
    fr: 'Saisissez un montant supérieur à zéro.',
  },
};
