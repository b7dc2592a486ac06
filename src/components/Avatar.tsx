import type {ReactElement} from 'react';
import {smallPicture} from '../../models/uploads';
import {useTheme} from '../context/ThemeContext';
import {Icon} from './Icon';
import {Picture} from './Picture';
import {Text} from './Text';

/** Vietnamese names end with what sets them apart: "Xưởng gốm Lò Lam" is LL. */
function initialsOf(name: string): string {
  const words = name.match(/\p{L}[\p{L}\p{M}]*/gu) ?? [];
  return words
    .slice(-2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

interface Props {
  name: string | null | undefined;
  uri?: string | null;
  size?: number;
  /** On an indigo ground. */
  onFill?: boolean;
}

export function Avatar({name, uri, size = 44, onFill}: Props): ReactElement {
  const {colors} = useTheme();
  const initials = initialsOf(name ?? '');
  const tone = onFill ? 'onFill' : 'primary';
  return (
    <Picture
      uri={uri && smallPicture(uri)}
      size={size}
      style={[{borderRadius: size * 0.3}, onFill && {backgroundColor: colors.primaryDeep}]}
      placeholder={
        initials ? (
          <Text
            aria-hidden
            allowFontScaling={false}
            weight={800}
            tone={tone}
            style={{fontSize: size * 0.36, lineHeight: size * 0.6}}>
            {initials}
          </Text>
        ) : (
          <Icon name="account-outline" size={size / 2} tone={tone} />
        )
      }
    />
  );
}
