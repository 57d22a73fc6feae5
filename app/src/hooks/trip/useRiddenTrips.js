import { fetchRiddenTrips } from '../../services/trips';
import { usePagedQuery } from '../common/usePagedQuery';
import { tripListKey } from './useTrips';

/** The trips that a driver took as a rider, before they applied. */
export const useRiddenTrips = () =>
  usePagedQuery({ queryKey: tripListKey('ridden'), field: 'trips', fetchPage: fetchRiddenTrips });
