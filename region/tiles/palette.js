/** Pale and cool, so that the app's blue controls and green route line are what one sees. */
export const PALETTE = {
  outside: '#DEE2E8',
  land: '#F2F5F2',
  /** From the wooded foot of a massif to its snow. */
  massif: ['#E7F0E5', '#DDEBDD', '#D6E6DA', '#E0E9E4', '#EDF1F1', '#FBFCFE'],
  /** Laid on thinly, so that a town outside the area stays darker than one inside. */
  town: '#7381C4',
  airfield: '#E3E9F3',
  runway: '#C6D0E0',
  water: '#B7D5F3',
  edge: '#2F70C7',
  road: '#FFFFFF',
  roadCasing: '#C7CFD9',
  mainCasing: '#B6C0CD',
  motorway: '#C5D3E8',
  motorwayCasing: '#A5B7D3',
  tunnel: '#C3CBD6',
  halo: '#FFFFFF',
  city: '#1F2D3D',
  village: '#3A4657',
  faint: '#505C6B',
  brand: '#235495',
  lake: '#2B5C9A',
  pass: '#4F6B5A',
};
