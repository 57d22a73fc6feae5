import { haptics } from './haptics';

/** On a phone, the sound is that of the alert's notification. */
export const chime = ({ urgent }) => (urgent ? haptics.urgent() : haptics.strong());
