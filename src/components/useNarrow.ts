import {useWindowDimensions} from 'react-native';

/** Whether text is short of room: the phone is small, or its text is set large. */
export function useNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < 360;
}
