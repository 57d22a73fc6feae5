import { readTable } from '#region/places/table.js';
import { closedInSeason } from '#region/stretches/index.js';

const stops = readTable(new URL('../../region/starter/stops.csv', import.meta.url));

export function stop(name) {
  const found = stops.find((place) => place.name === name);
  if (!found) throw new Error(`No stop is called ${name}`);
  return found;
}

/** For each stretch, a place on either side, between which it is a way. */
export const CROSSINGS = {
  iseran: ["Val-d'Isère", 'Bonneval-sur-Arc'],
  galibier: ['Valloire', 'La Grave'],
  'petit-saint-bernard': ['La Rosière', 'La Thuile (Aosta)'],
  roselend: ['Beaufort', 'Bourg-Saint-Maurice'],
  madeleine: ['Saint-François-Longchamp 1650', 'Celliers'],
  glandon: ['Saint-Colomban-des-Villards', 'Allemond'],
  'croix-de-fer': ["Saint-Sorlin-d'Arves", "Le Rivier d'Allemont"],
  'mont-cenis': ['Val Cenis Lanslebourg', 'Susa'],
  izoard: ['Cervières', 'Arvieux'],
  agnel: ['Saint-Véran', 'Chianale'],
  bonette: ['Jausiers', 'Saint-Étienne-de-Tinée'],
  cayolle: ['Uvernet-Fours', 'Entraunes'],
  allos: ["La Foux d'Allos", 'Barcelonnette'],
  champs: ['Colmars', "Saint-Martin-d'Entraunes"],
  lombarde: ['Isola 2000', 'Vinadio'],
  'joux-plane': ['Morzine', 'Col de Joux Plane'],
  colombiere: ['Le Chinaillon', 'Le Reposoir'],
  echelle: ['Plampinet', 'Bardonecchia'],
  'joux-verte': ['Ardent', 'Avoriaz'],
  ramaz: ['Sommand', 'Praz de Lys'],
  pre: ['Arêches', 'Bourg-Saint-Maurice'],
  noyer: ['Saint-Étienne-en-Dévoluy', 'Le Noyer'],
  coq: ['Saint-Pierre-de-Chartreuse', 'Saint-Pancrasse'],
  bataille: ['Léoncel', 'Col de la Machine'],
  epine: ['Les Richards', 'Saint-Sulpice'],
  sapenay: ['Chindrieux', 'Cessens'],
  'mont-du-chat': ['Le Bourget-du-Lac', 'Yenne'],
  sarenne: ["Alpe d'Huez", 'Mizoën'],
  loze: ['Méribel', 'Courchevel 1850'],
  lautaret: ['La Grave', 'Le Monêtier-les-Bains'],
  aravis: ['La Clusaz', 'La Giettaz'],
  saisies: ['Notre-Dame-de-Bellecombe', 'Les Saisies'],
  vars: ['Vars les Claux', 'Saint-Paul-sur-Ubaye'],
  montgenevre: ['Briançon', 'Montgenèvre'],
  larche: ['Larche', 'Vinadio'],
  bayard: ['Gap', 'Saint-Bonnet-en-Champsaur'],
  'mont-blanc-tunnel': ['Chamonix', 'Courmayeur'],
  'frejus-tunnel': ['Modane', 'Bardonecchia'],
  'epine-tunnel': ['La Tour-du-Pin', 'Chambéry'],
  'dullin-tunnel': ['La Tour-du-Pin', 'Chambéry'],
  'chat-tunnel': ['Yenne', 'Le Bourget-du-Lac'],
  'vuache-tunnel': ['Nantua', 'Annemasse'],
  'mont-sion-tunnel': ['Annecy', 'Geneva airport'],
  'siaix-tunnel': ['Moûtiers', 'Aime'],
  'chambon-tunnel': ["Le Bourg-d'Oisans", 'La Grave'],
  'avoriaz-road': ['Morzine', 'Avoriaz'],
  'flaine-road': ['Cluses', 'Flaine'],
  'arly-road': ['Ugine', 'Megève'],
  'valmorel-road': ['Moûtiers', 'Valmorel'],
  'les-menuires-road': ['Moûtiers', 'Les Menuires'],
  'val-thorens-road': ['Les Menuires', 'Val Thorens'],
  'meribel-road': ['Moûtiers', 'Méribel'],
  'courchevel-road': ['Moûtiers', 'Courchevel 1850'],
  'la-plagne-road': ['Aime', 'Plagne Centre'],
  'les-arcs-road': ['Bourg-Saint-Maurice', 'Arc 1800'],
  'arc-2000-road': ['Bourg-Saint-Maurice', 'Arc 2000'],
  'la-rosiere-road': ['Bourg-Saint-Maurice', 'La Rosière'],
  'tignes-road': ['Bourg-Saint-Maurice', 'Tignes le Lac'],
  'val-d-isere-road': ['Bourg-Saint-Maurice', "Val-d'Isère"],
  'valloire-road': ['Saint-Michel-de-Maurienne', 'Valloire'],
  'alpe-d-huez-road': ["Le Bourg-d'Oisans", "Alpe d'Huez"],
  'les-deux-alpes-road': ["Le Bourg-d'Oisans", 'Les Deux Alpes'],
  'isola-2000-road': ['Isola', 'Isola 2000'],
  'auron-road': ['Saint-Étienne-de-Tinée', 'Auron'],
  montets: ['Argentière', 'Vallorcine'],
  'chamonix-road': ['Le Fayet', 'Les Houches'],
  'saint-gervais-road': ['Le Fayet', 'Saint-Gervais-les-Bains'],
  'les-contamines-road': ['Saint-Gervais-les-Bains', 'Les Contamines-Montjoie'],
  'megeve-road': ['Sallanches', 'Combloux'],
  'les-carroz-road': ['Magland', 'Arâches-la-Frasse'],
  'chatillon-road': ['Cluses', 'Châtillon-sur-Cluses'],
  'samoens-road': ['Taninges', 'Samoëns'],
  'les-gets-road': ['Taninges', 'Pont des Gets'],
  'morzine-road': ['Les Gets', 'Morzine'],
  'dranse-road': ['Thonon-les-Bains', 'Bioge'],
  'abondance-road': ['Bonnevaux', 'Abondance'],
  'la-clusaz-road': ['Thônes', 'Saint-Jean-de-Sixt'],
  'borne-road': ['Saint-Pierre-en-Faucigny', 'Entremont'],
  'tarentaise-road': ['Albertville', 'Moûtiers'],
  'belleville-road': ['Moûtiers', 'Saint-Jean-de-Belleville'],
  'haute-tarentaise-road': ['La Thuile', 'Tignes les Brévières'],
  'romanche-road': ['Livet-et-Gavet', 'Rochetaillée'],
  'vercors-road': ['Sassenage', 'Engins'],
  'risoul-road': ['Risoul', 'Risoul 1850'],
  'pra-loup-road': ['Barcelonnette', 'Pra Loup'],
};

/** Passes so slow that the valley is the quicker way even in summer. */
export const SCENIC = new Set(['pre', 'bataille', 'sapenay', 'mont-du-chat', 'sarenne', 'loze']);

export const PREFECTURES = [
  'Annecy',
  'Chambéry',
  'Grenoble',
  'Valence',
  'Gap',
  'Digne-les-Bains',
  'Nice',
].map(stop);

export const CLOSED_IN = {
  January: closedInSeason('2027-01-15'),
  July: closedInSeason('2027-07-15'),
};
