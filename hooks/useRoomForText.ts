import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

/** How wide the screen is for the size of its text, so that a layout can give the text more room. */
export function useRoomForText(): 'ample' | 'narrow' | 'tight' {
  const width = useWindowDimensions().width / useTextScale();
  if (width >= 270) return 'ample';
  return width >= 230 ? 'narrow' : 'tight';
}
