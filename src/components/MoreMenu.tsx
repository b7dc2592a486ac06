import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Menu, MenuOption, MenuOptions, MenuTrigger} from 'react-native-popup-menu';
import {makeStyles} from '../context/ThemeContext';
import {layout, type Tone} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  danger?: boolean;
}

interface Props {
  actions: MenuAction[];
  label?: string;
  tone?: Tone;
}

/** The ⋮ button and its menu. */
export function MoreMenu({actions, label, tone = 'muted'}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Menu>
      <MenuTrigger
        customStyles={{
          TriggerTouchableComponent: Touchable,
          triggerTouchable: {'aria-label': label ?? t('common.more')},
          triggerWrapper: styles.trigger,
        }}>
        <Icon name="dots-vertical" size={24} tone={tone} />
      </MenuTrigger>
      <MenuOptions
        customStyles={{
          OptionTouchableComponent: Touchable,
          optionTouchable: {role: 'menuitem'},
          optionsContainer: styles.menu,
          optionWrapper: styles.option,
        }}>
        <View role="menu">
          {actions.map(action => (
            <MenuOption key={action.label} onSelect={() => action.onPress()}>
              <Icon name={action.icon} tone={action.danger ? 'danger' : 'muted'} />
              <Text weight={600} tone={action.danger ? 'danger' : 'text'} style={styles.label}>
                {action.label}
              </Text>
            </MenuOption>
          ))}
        </View>
      </MenuOptions>
    </Menu>
  );
}

const useStyles = makeStyles(({colors, shadow}) => ({
  trigger: {
    width: layout.target,
    height: layout.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  menu: {
    width: 232,
    paddingVertical: 6,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  option: {
    minHeight: 48,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  label: {flex: 1},
}));
