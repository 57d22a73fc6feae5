import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants';

/** The padding that keeps the last control of a screen clear of the home bar. */
export const useBottomInset = () => Math.max(useSafeAreaInsets().bottom, spacing.md);
