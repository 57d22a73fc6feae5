/** Places that are given by their position: degrees, plus codes and links to maps. */
import { OpenLocationCode } from 'open-location-code';
import { readDegrees } from './degrees.js';
import { isLink, readLink } from './mapLinks.js';

const plusCodes = new OpenLocationCode();
const PLUS_CODE = /(?<![\w+])(?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2,7}(?![\w+])/i;
/** In a link, a plus sign that was not escaped reads as a space. */
const SPACED_PLUS_CODE = /^((?:[2-9CFGHJMPQRVWX]{4}){1,2}) (?=[2-9CFGHJMPQRVWX]{2,3}\b)/;

export const HINTS = {
  linkWithoutPosition: {
    fr: 'Ce lien est raccourci ou ne contient pas de position. Ouvrez-le, puis collez ici l’adresse du lieu, ses coordonnées ou le lien complet.',
    en: 'This link is shortened or holds no position. Open it, then paste the place’s address, its coordinates or the full link here.',
  },
  plusCodeWithoutTown: {
    fr: 'Ajoutez la commune après ce plus code, par exemple « CJ4M+2G Courchevel ».',
    en: 'Add the town after this plus code, as in “CJ4M+2G Courchevel”.',
  },
};

/**
 * What a text comes down to: a position, or else words to search for.
 *
 * @typedef {object} Pasted
 * @property {{ lat: number, lng: number }} [position]
 * @property {boolean} [isRough] The position is a guess, which the rider must confirm.
 * @property {string} [text] What to search for, where there is no position.
 * @property {{ lat: number, lng: number }} [near] Where a link was looking.
 * @property {keyof HINTS} [hint] What the rider should give instead.
 */

/** A short code repeats every 100 km or so: the town after it, or else the rider, says which. */
function readPlusCode(text, { near, locate }) {
  const [code] = text.match(PLUS_CODE) ?? [];
  if (!code) return null;
  const centreOf = (full) => {
    const { latitudeCenter: lat, longitudeCenter: lng } = plusCodes.decode(full);
    return { lat, lng };
  };
  if (plusCodes.isFull(code)) return { position: centreOf(code) };
  if (!plusCodes.isShort(code)) return null;

  const town = text.replace(code, ' ');
  const hasTown = /[\p{L}\d]/u.test(town);
  const reference = hasTown ? locate(town) : near;
  if (!reference) return { text: town, hint: 'plusCodeWithoutTown' };
  const position = centreOf(plusCodes.recoverNearest(code, reference.lat, reference.lng));
  return { position, isRough: !hasTown };
}

function readPosition(text, surroundings) {
  const position = readDegrees(text);
  return position ? { position } : readPlusCode(text, surroundings);
}

/** A program writes "46,6.5" for a position, which from a person would be too little to go by. */
function readLinkedPosition(text, surroundings) {
  const [, lat, lng] = text.match(/^(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/) ?? [];
  if (lat) return { position: { lat: Number(lat), lng: Number(lng) } };
  return readPosition(text.replace(SPACED_PLUS_CODE, '$1+'), surroundings);
}

function readLinked(link, surroundings) {
  const { pins, view, isViewOfPlace } = readLink(link);
  const pinned = pins.map((pin) => readLinkedPosition(pin, surroundings)).find(Boolean);
  if (pinned) return pinned;
  const centre = view && readLinkedPosition(view, surroundings)?.position;
  if (centre && isViewOfPlace) return { position: centre, isRough: true };
  return pins.length > 0 ? { text: pins[0], near: centre } : null;
}

/**
 * `surroundings.near` is the rider's position, and `surroundings.locate(text)` that of a town.
 *
 * @returns {Pasted}
 */
export function readPasted(text, surroundings) {
  const words = text.split(/\s+/);
  // A message puts brackets round a link, and a full stop after it.
  const bare = words.map((word) => word.replace(/^[<(["'\p{Cf}]+|[>)\]"'.,\p{Cf}]{1,3}$/gu, ''));
  const at = bare.findIndex(isLink);
  if (at < 0) return readPosition(text, surroundings) ?? { text };

  // A browser shows "?q=45.4, 6.6" with its space.
  const link =
    /\d,$/.test(words[at]) && /^-?\d+\.\d/.test(words[at + 1])
      ? words[at] + bare[at + 1]
      : bare[at];
  // Map apps share the place's name along with their link.
  const rest = words.toSpliced(at, 1).join(' ');
  return (
    readLinked(link, surroundings) ??
    readPosition(rest, surroundings) ?? { text: rest, hint: 'linkWithoutPosition' }
  );
}
