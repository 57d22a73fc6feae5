import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const spacedPhone = (phone) =>
  parsePhoneNumberFromString(phone ?? '')?.formatInternational() ?? phone;
