/**
 * The four airports that we serve. Positions are from OpenStreetMap (ODbL).
 *
 * `kerb` is where the car stops, in front of the terminal. `zone` is a ring of [lng, lat] round the
 * terminals, car parks and runways, which leaves the neighbouring villages out. `city` lists what
 * people call the town that the airport serves, and `aliases` its other names.
 */
export const AIRPORTS = [
  {
    code: 'GVA',
    postcode: '1215',
    name: { fr: 'Aéroport de Genève', en: 'Geneva Airport' },
    commune: { fr: 'Le Grand-Saconnex, Suisse', en: 'Le Grand-Saconnex, Switzerland' },
    city: ['Genève', 'Geneva', 'Genf', 'Ginevra'],
    aliases: ['Cointrin', 'Genève Cointrin', 'Geneva Cointrin'],
    kerb: { lat: 46.2302, lng: 6.1085 },
    meetingPoint: {
      fr: 'Terminal 1, hall des arrivées côté suisse, à la sortie de la douane',
      en: 'Terminal 1, arrivals hall on the Swiss side, as you leave customs',
    },
    zone: [
      [6.0865, 46.2255],
      [6.0925, 46.2212],
      [6.1, 46.2248],
      [6.1065, 46.2277],
      [6.113, 46.2318],
      [6.1135, 46.2352],
      [6.1318, 46.2495],
      [6.1275, 46.2528],
      [6.1095, 46.2412],
      [6.0995, 46.2366],
    ],
  },
  {
    code: 'LYS',
    postcode: '69125',
    name: { fr: 'Aéroport de Lyon Saint-Exupéry', en: 'Lyon Saint-Exupéry Airport' },
    commune: { fr: 'Colombier-Saugnieu, Rhône', en: 'Colombier-Saugnieu, Rhône' },
    city: ['Lyon', 'Lyons', 'Lione'],
    aliases: ['Satolas', 'Lyon Saint-Exupéry TGV'],
    kerb: { lat: 45.71896, lng: 5.07882 },
    meetingPoint: {
      fr: 'Terminal 1, hall des arrivées, à la sortie de la livraison des bagages',
      en: 'Terminal 1, arrivals hall, as you leave baggage reclaim',
    },
    zone: [
      [5.066, 45.7085],
      [5.078, 45.7],
      [5.1, 45.705],
      [5.098, 45.738],
      [5.091, 45.7495],
      [5.08, 45.7495],
      [5.066, 45.731],
    ],
  },
  {
    code: 'GNB',
    postcode: '38590',
    name: { fr: 'Aéroport de Grenoble Alpes Isère', en: 'Grenoble Alpes Isère Airport' },
    commune: { fr: 'Saint-Étienne-de-Saint-Geoirs', en: 'Saint-Étienne-de-Saint-Geoirs' },
    city: ['Grenoble'],
    aliases: ['Grenoble Saint-Geoirs'],
    kerb: { lat: 45.35951, lng: 5.33216 },
    meetingPoint: {
      fr: 'Devant la sortie du terminal des arrivées',
      en: 'Outside the exit of the arrivals terminal',
    },
    zone: [
      [5.307, 45.3605],
      [5.324, 45.3595],
      [5.327, 45.3565],
      [5.339, 45.3565],
      [5.341, 45.3598],
      [5.352, 45.3605],
      [5.352, 45.3655],
      [5.307, 45.3655],
    ],
  },
  {
    code: 'CMF',
    postcode: '73420',
    name: { fr: 'Aéroport de Chambéry Savoie', en: 'Chambéry Savoie Airport' },
    commune: { fr: 'Viviers-du-Lac', en: 'Viviers-du-Lac' },
    city: ['Chambéry'],
    aliases: ['Chambéry Savoie Mont Blanc', 'Chambéry Aix-les-Bains'],
    kerb: { lat: 45.6383, lng: 5.8843 },
    meetingPoint: {
      fr: 'Hall du terminal, à la sortie des arrivées',
      en: 'Terminal hall, at the arrivals exit',
    },
    zone: [
      [5.8785, 45.627],
      [5.8835, 45.627],
      [5.8865, 45.6345],
      [5.8865, 45.6415],
      [5.8825, 45.6445],
      [5.8815, 45.6478],
      [5.8768, 45.6478],
    ],
  },
];

const [GENEVA] = AIRPORTS;
const FRENCH_SIDE = [
  'French side',
  'French sector',
  'secteur français',
  'côté France',
  'côté français',
];

/**
 * Geneva's terminal has a French end, reached from Ferney-Voltaire by a fenced customs road. No
 * street joins it to the Swiss side, so its zone is the last stretch of that road.
 */
export const FRENCH_SECTOR = {
  ...GENEVA,
  name: { fr: 'Aéroport de Genève, secteur France', en: 'Geneva Airport, French sector' },
  commune: { fr: 'Accès par Ferney-Voltaire', en: 'Reached from Ferney-Voltaire' },
  aliases: ['Aéroport Genève', 'Geneva Airport', 'GVA'].flatMap((airport) =>
    FRENCH_SIDE.map((side) => `${airport} ${side}`),
  ),
  kerb: { lat: 46.2317, lng: 6.1093 },
  meetingPoint: {
    fr: 'Secteur France, hall des arrivées, à la sortie de la douane française',
    en: 'French sector, arrivals hall, as you leave French customs',
  },
  zone: [
    [6.1089, 46.2317],
    [6.1095, 46.2315],
    [6.1115, 46.2332],
    [6.1121, 46.2335],
    [6.1134, 46.2349],
    [6.1122, 46.2353],
    [6.1104, 46.2336],
  ],
};

/** Each place where we meet a flight. */
export const TERMINALS = [...AIRPORTS, FRENCH_SECTOR];

/** Airports of the area that are ordinary places to us, listed so that the car stops at the door. */
export const OTHER_AIRPORTS = [
  {
    name: 'Aéroport Nice Côte d’Azur, Terminal 2',
    aliases: ['Aéroport de Nice', 'NCE'],
    commune: 'Nice',
    lat: 43.65993,
    lng: 7.20566,
  },
  {
    name: 'Aéroport Nice Côte d’Azur, Terminal 1',
    aliases: ['Aéroport de Nice', 'NCE'],
    commune: 'Nice',
    lat: 43.66498,
    lng: 7.21241,
  },
  {
    name: 'Aéroport Annecy Mont-Blanc',
    aliases: ['Aéroport d’Annecy', 'Aéroport de Meythet', 'NCY'],
    commune: 'Epagny Metz-Tessy',
    lat: 45.93003,
    lng: 6.1046,
  },
];
