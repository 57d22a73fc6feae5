import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the system asks for no decorative motion. One listener serves every component. */
export const useReduceMotion = create(() => false);

const update = (reduced) => useReduceMotion.setState(reduced, true);
AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);
