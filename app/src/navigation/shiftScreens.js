import { ShiftsScreen } from '../screens/driver/ShiftsScreen';
import { UsualWeekScreen } from '../screens/driver/UsualWeekScreen';

/** For a driver, and for an operator who enters them for one. */
export const shiftScreens = (path) => [
  { name: 'Shifts', component: ShiftsScreen, path },
  { name: 'UsualWeek', component: UsualWeekScreen, path: `${path}/week` },
];
