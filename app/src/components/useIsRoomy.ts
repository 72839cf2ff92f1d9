import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

// Below this width, in units of the phone's text size, two columns would break words.
const NARROWEST_FOR_TWO = 340;

/** Whether there is room for two things across. */
export function useIsRoomy(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, sizes.content) / fontScale >= NARROWEST_FOR_TWO;
}
