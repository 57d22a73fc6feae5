export default {
  alert: {
    en: ['{title}', 'Open Alerts to deal with it.'],
    fr: ['{title}', 'Ouvrez les alertes pour la traiter.'],
  },
  urgent_alert: {
    en: ['Urgent: {title}', 'This cannot wait. Open Alerts to deal with it.'],
    fr: ['Urgent\u00A0: {title}', 'Cela ne peut pas attendre. Ouvrez les alertes pour la traiter.'],
    urgent: true,
  },
};
