import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../../components';
import {makeStyles} from '../../../../context/ThemeContext';
import {layout} from '../../../../utils/theme';

/** A button that can be seen over any picture. */
export function RoundButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <View style={useStyles().ground}>
      <IconButton size={22} tone="onFill" {...props} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  ground: {borderRadius: layout.target / 2, backgroundColor: colors.scrim},
}));
