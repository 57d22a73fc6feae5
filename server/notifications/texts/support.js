export default {
  support_reply: {
    en: ['Support has replied', 'Open the conversation to read the answer.'],
    fr: ['L’assistance a répondu', 'Ouvrez la conversation pour lire la réponse.'],
  },
};
