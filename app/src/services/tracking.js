import { io } from 'socket.io-client';
import { apiUrl } from '../config/env';
import { api } from '../lib/api';

export const fetchDriverPosition = (tripId) => api.get(`/trips/${tripId}/driver`);

export const createShareLink = async (tripId) =>
  apiUrl + (await api.post(`/trips/${tripId}/share`)).path;

export const fetchSharedTrip = (token) => api.get(`/shared/${token}`);

/** A socket that hears of one shared trip, and needs no account. */
export const openSharedSocket = (shareToken) =>
  io(apiUrl, { forceNew: true, transports: ['websocket'], auth: { shareToken } });
