import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';

const FACTORY = 'M13 49V30l10-7v7l10-7v7l9-6.3V14h7l2 35z';
const WINDOWS = 'M18 37h6v6h-6zM29 37h6v6h-6zM40 37h6v6h-6z';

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
