import { Screen } from '../components/common';

export const bookingScreens = [{ name: 'Home', component: () => <Screen leading="menu" /> }];
