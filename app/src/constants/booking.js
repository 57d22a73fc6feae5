export const vehiclePaint = {
  bodyTop: '#3D5677',
  bodyBottom: '#14243B',
  glassTop: '#DCEBFF',
  glassBottom: '#8FB8EE',
  trim: '#7E94B3',
  tyre: '#0D1B1E',
  rim: '#D5DBE4',
  headlight: '#FFE9A8',
  taillight: '#EF4444',
  shadow: 'rgba(13, 27, 30, 0.12)',
};

/** The blue that lies over the map while a driver is being found. */
export const searchWash = ['rgba(47, 112, 199, 0.42)', 'rgba(47, 112, 199, 0)'];
