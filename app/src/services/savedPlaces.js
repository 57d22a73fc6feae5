import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const fetchPlaces = async () => (await api.get('/places')).places;
export const addPlace = (place) => write.post(i18n.t('action.addPlace'), '/places', place);
export const renamePlace = ({ id, label }) =>
  write.patch(i18n.t('action.renamePlace'), `/places/${id}`, { label });
export const removePlace = (id) => write.delete(i18n.t('action.removePlace'), `/places/${id}`);
