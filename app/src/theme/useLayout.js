import { useWindowDimensions } from 'react-native';
import { sizes } from './metrics';

const SHORT_BELOW = 700;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return { width, height, isWide: width >= sizes.wideFrom, isShort: height < SHORT_BELOW };
}
