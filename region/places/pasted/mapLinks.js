/** Reads what a link to a map points at, from its text alone: no link is ever fetched. */

const SCHEME = /^(https?:\/\/|(geo|maps|waze|comgooglemaps|google\.navigation):)/i;
const BARE_HOST = /^([a-z\d-]+\.)+(com|org|gl|co|ly|apple|codes|fr|ch|uk|de|nl|be|it|es)[/?]/i;

/** Where Google, Apple, Waze, Bing and OpenStreetMap put the place, the surest first. */
const PIN_PARAMETERS = 'destination daddr to route coordinate q query ll address'.split(' ');
const VIEW_PARAMETERS = ['center', 'sll', 'cp', 'viewpoint'];
const PAIRED_PARAMETERS = [
  ['mlat', 'mlon'],
  ['lat', 'lon'],
  ['lat', 'lng'],
  ['latitude', 'longitude'],
];

export const isLink = (word) => SCHEME.test(word) || BARE_HOST.test(word);

/** Unlike `decodeURIComponent`, this bears a link that was cut in the middle of an escape. */
const decoded = (text) => new URLSearchParams(`text=${text.replaceAll('&', '%26')}`).get('text');

const lastMatch = (text, pattern) => [...text.matchAll(pattern)].at(-1)?.slice(1);

/** The last place of a route, without Waze's "ll.", Google's "loc:" or a label. */
const barePlace = (value) =>
  value
    .split(/;|@| to:/)
    .at(-1)
    .replace(/^(ll\.|loc:)/, '')
    .replace(/(?<=\d) ?\(.*/, '');

/**
 * @returns {{ pins: string[], view?: string, isViewOfPlace?: boolean }} `pins` are the texts that
 *   may give the place, each a position or a name, the surest first. `view` is the middle of the
 *   map as it was shown, which is at the place itself only if `isViewOfPlace`.
 */
export function readLink(link) {
  const url = URL.parse(SCHEME.test(link) ? link : `https://${link}`);
  if (!url) return { pins: [] };
  const parameters = new URLSearchParams(
    [url.search.slice(1), url.hash.slice(1), url.pathname].join('&'),
  );
  // Google's consent page wraps the link that was asked for.
  if (parameters.has('continue')) return readLink(parameters.get('continue'));

  const whole = decoded(url.href);
  const [, page, places] = url.pathname.match(/\/maps\/(place|search|dir)\/(.*)/) ?? [];
  const pins = [
    lastMatch(whole, /!3d(-?[\d.]+)!4d(-?[\d.]+)/g)?.join(),
    ...PAIRED_PARAMETERS.filter((pair) => pair.every((name) => parameters.has(name))).map((pair) =>
      pair.map((name) => parameters.get(name)).join(),
    ),
    ...PIN_PARAMETERS.map((name) => barePlace(parameters.get(name) ?? '')),
    places && decoded(places.split('/').findLast((part) => /^[^@=]+$/.test(part)) ?? ''),
    page === 'dir' &&
      lastMatch(whole, /!1d(-?[\d.]+)!2d(-?[\d.]+)/g)
        ?.reverse()
        .join(),
    // A geo: link with a query puts "0,0" here.
    url.protocol === 'geo:' && url.pathname.match(/^(?!0,0)-?[\d.]+,-?[\d.]+/)?.[0],
    url.hostname === 'plus.codes' && decoded(url.pathname.slice(1).replace('+', '%2B')),
  ];
  const views = [
    whole.match(/\/@(-?[\d.]+,-?[\d.]+)/)?.[1],
    parameters.get('map')?.split('/').slice(1, 3).join(),
    ...VIEW_PARAMETERS.map((name) => parameters.get(name)),
  ];
  const found = pins.filter(Boolean);
  return {
    pins: found,
    view: views.find(Boolean),
    isViewOfPlace: page === 'place' || found.length === 0,
  };
}
