import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_WIDTH } from '../../styles/metrics';

export default function useIsTablet() {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
