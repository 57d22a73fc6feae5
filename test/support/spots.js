const spot = (address, lat, lng) => ({ address, lat, lng });

export const MEGEVE = spot('Megève', 45.85671, 6.61793);
export const COMBLOUX = spot('Combloux', 45.89492, 6.64484);
export const CHAMONIX = spot('Chamonix', 45.92467, 6.87275);
export const ANNECY = spot('Annecy', 45.89923, 6.12888);
export const CLUSES = spot('Cluses', 46.0604, 6.5804);
export const FLAINE = spot('Flaine', 46.00685, 6.69036);
export const PLATEAU_ASSY = spot("Plateau d'Assy", 45.9393, 6.7105);
export const VAL_DISERE = spot("Val d'Isère", 45.44987, 6.98044);
export const BONNEVAL = spot('Bonneval-sur-Arc', 45.37169, 7.04679);
export const NICE = spot('Nice', 43.70094, 7.26839);
export const GENEVA_AIRPORT = spot('Geneva airport', 46.23059, 6.10738);
export const LYON_AIRPORT = spot('Lyon airport', 45.7198, 5.07898);
export const PARIS = spot('Paris', 48.8566, 2.3522);
