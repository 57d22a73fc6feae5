import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const postDelay = (id, scheduledFor) =>
  write.post(i18n.t('lateFlight.action'), `/trips/${id}/delay`, { scheduledFor });
export const postFlightDelay = (id, minutes) =>
  write.post(i18n.t('lateFlight.action'), `/trips/${id}/flight-delay`, { minutes });
export const fetchTripsOnFlight = async (id) => (await api.get(`/trips/${id}/flight`)).trips;

export const postFreeMove = (id, scheduledFor) =>
  write.post(i18n.t('closure.action'), `/trips/${id}/move`, { scheduledFor });

export const postNoShow = (id) => write.post(i18n.t('noShow.action'), `/trips/${id}/no-show`);

export const fetchUnrecordedRides = async (id) =>
  (await api.get(`/trips/${id}/unrecorded-rides`)).rides;
export const postDriven = (id, driverId) =>
  write.post(i18n.t('unrecorded.action'), `/trips/${id}/driven`, { driverId });
