import {useWindowDimensions} from 'react-native';

const WINDOW_PER_COLUMN = 600;

/** How many cards fit side by side. */
export function useColumns(): number {
  return Math.max(1, Math.floor(useWindowDimensions().width / WINDOW_PER_COLUMN));
}
