import { i18n } from '../i18n';

export const givenName = (name) => name?.trim().split(/\s+/)[0] || i18n.t('live.yourDriver');

export const vehicleName = ({ make, model }) => `${make} ${model}`;

/** A quick reply travels as a key, and is put into words in its reader's language. */
export const chatText = ({ body, quickReply }) =>
  quickReply ? i18n.t(`chat.quick.${quickReply}`) : body;
