import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';

const FACTORY = 'M14 48V30l9-7v7l9-7v7l9-7v7h1.5l.8-15h5L50 48z';
const WINDOWS = 'M19 37h5v5h-5zM29 37h5v5h-5zM39 37h5v5h-5z';

interface Props {
  size?: number;
  /** On an indigo ground, where the square is a lighter shade. */
  onFill?: boolean;
}

export function Mark({size = 40, onFill}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect
        width={64}
        height={64}
        rx={18}
        fill={onFill ? colors.onFill : colors.primaryFill}
        fillOpacity={onFill ? 0.18 : 1}
      />
      <Path d={FACTORY + WINDOWS} fill={colors.onFill} fillRule="evenodd" />
    </Svg>
  );
}
