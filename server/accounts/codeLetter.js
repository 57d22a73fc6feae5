import { CODE_LIFE } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';

const MINUTES = CODE_LIFE / MINUTE;

const TEXTS = {
  en: (code, backup) => ({
    subject: `${code} is your Mountain Ride code`,
    text: `Your sign-in code is ${code}.\n\nIt works once, for ${MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.\n\nIf the code is refused, use this backup code: ${backup}\n`,
  }),
  fr: (code, backup) => ({
    subject: `${code} est votre code Mountain Ride`,
    text: `Votre code de connexion est ${code}.\n\nIl sert une fois, pendant ${MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.\n\nSi le code est refusé, utilisez ce code de secours : ${backup}\n`,
  }),
};

export const codeLetter = (to, { code, backupCode }, language) => ({
  to,
  code,
  backupCode,
  ...TEXTS[language](code, backupCode.match(/.{5}/g).join('-')),
});
