import { useWindowDimensions } from 'react-native';
import { sizes } from '../../constants';

export const useWide = () => useWindowDimensions().width >= sizes.wide;
