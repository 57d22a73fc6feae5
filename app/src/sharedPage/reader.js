import { ALPINE_ZONE } from '#rules/time.js';
// Imported by name, so that the bundle takes only these of the app's texts.
import {
  live as liveEn,
  map as mapEn,
  sharedPage as pageEn,
  status as statusEn,
} from '../i18n/en.json';
import {
  live as liveFr,
  map as mapFr,
  sharedPage as pageFr,
  status as statusFr,
} from '../i18n/fr.json';

const TEXTS = {
  en: { status: statusEn, live: liveEn, map: mapEn, sharedPage: pageEn },
  fr: { status: statusFr, live: liveFr, map: mapFr, sharedPage: pageFr },
};
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const CLOCK = { hour: '2-digit', minute: '2-digit' };
const DAY = { weekday: 'long', day: 'numeric', month: 'long' };

/** Texts and Alpine times in a language. i18next and Luxon would weigh more than the whole page. */
export function readerOf(language) {
  const locale = LOCALES[language];
  const formatter = (parts, timeZone) => {
    const format = new Intl.DateTimeFormat(locale, { ...parts, timeZone });
    return (instant) => format.format(new Date(instant));
  };
  const [clock, ownClock] = [formatter(CLOCK, ALPINE_ZONE), formatter(CLOCK)];
  return {
    language,
    clock,
    day: formatter(DAY, ALPINE_ZONE),
    number: (value) => value.toLocaleString(locale),
    isAbroadAt: (instant) => clock(instant) !== ownClock(instant),
    t: (key, values) =>
      key
        .split('.')
        .reduce((group, name) => group[name], TEXTS[language])
        .replace(/{{(\w+)}}/g, (_, name) => values[name]),
  };
}
