export default {
  alert: {
    en: ['New alert', 'Open Alerts to deal with it.'],
    fr: ['Nouvelle alerte', 'Ouvrez les alertes pour la traiter.'],
  },
  urgent_alert: {
    en: ['Urgent alert', 'This cannot wait. Open Alerts to deal with it.'],
    fr: ['Alerte urgente', 'Cela ne peut pas attendre. Ouvrez les alertes pour la traiter.'],
  },
};
