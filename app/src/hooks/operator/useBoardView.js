import { useNavigation, useRoute } from '@react-navigation/native';
import { z } from 'zod';
import { VEHICLE_CLASSES } from '#rules/limits.js';
import { calendarDate } from '#rules/schemas/account.js';
import { id } from '#rules/schemas/fields.js';
import { TRIP_STATUSES } from '#rules/tripStates.js';

export const BOARD_VIEWS = ['day', 'list', 'map'];
export const BOARD_GROUPS = ['live', 'ended', 'all'];

const lenient = (schema) => schema.optional().catch(undefined);

const boardParams = z.object({
  view: lenient(z.enum(BOARD_VIEWS)),
  date: lenient(calendarDate),
  tripId: lenient(id),
  q: lenient(z.string()),
  group: lenient(z.enum(BOARD_GROUPS)),
  status: lenient(z.enum(TRIP_STATUSES)),
  vehicleClass: lenient(z.enum(VEHICLE_CLASSES)),
  noDriver: lenient(z.literal('true')),
  flagged: lenient(z.literal('true')),
});

/** What the board shows is kept in its route, which on the web is its address, so a reload keeps it. */
export function useBoardView() {
  const navigation = useNavigation();
  return [boardParams.parse(useRoute().params ?? {}), navigation.setParams];
}
