const chatFrom = (en, fr) => ({
  en: [`Message from ${en}`, 'Open the chat to read it.'],
  fr: [`Message ${fr}`, 'Ouvrez la discussion pour le lire.'],
});

export default {
  support_reply: {
    en: ['Support has replied', 'Open the conversation to read the answer.'],
    fr: ['L’assistance a répondu', 'Ouvrez la conversation pour lire la réponse.'],
  },
  'support_reply.first': {
    en: ['Support has written to you', 'Open the conversation to read the message.'],
    fr: ['L’assistance vous a écrit', 'Ouvrez la conversation pour lire le message.'],
  },
  'chat_message.rider': chatFrom('the rider', 'du client'),
  'chat_message.driver': chatFrom('the driver', 'du chauffeur'),
  'chat_message.operator': chatFrom('support', 'de l’assistance'),
};
