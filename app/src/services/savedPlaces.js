import { api } from '../lib/api';

export const fetchPlaces = async () => (await api.get('/places')).places;
export const addPlace = (place) => api.post('/places', place);
export const renamePlace = ({ id, label }) => api.patch(`/places/${id}`, { label });
export const removePlace = (id) => api.delete(`/places/${id}`);
