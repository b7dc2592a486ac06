import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Icon, IconButton, IconTile, Mark, Stack, Text, Touchable} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';
import {useOtherLanguage} from '../../../hooks/useOtherLanguage';
import {layout} from '../../../utils/theme';

const OVERLAP = 24;
/** Below this height, the mark shrinks so that the form is seen without scrolling. */
const TALL_PHONE = 740;

const promises = [
  {key: 'genuine', icon: 'factory', tone: 'primary'},
  {key: 'noFees', icon: 'tag-outline', tone: 'success'},
  {key: 'returns', icon: 'backup-restore', tone: 'gold'},
] as const;

export function Hero({onBack}: {onBack?: () => void}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const language = useOtherLanguage();
  const tall = useWindowDimensions().height >= TALL_PHONE;
  return (
    <View style={styles.hero}>
      <Stack row style={styles.bar}>
        {onBack && (
          <IconButton icon="arrow-left" tone="onFill" label={t('common.back')} onPress={onBack} />
        )}
        <Touchable aria-label={language.label} onPress={language.onPress} style={styles.language}>
          <Icon name={language.icon} size={18} tone="onFill" />
          <Text variant="chip" tone="onFill">
            {language.label}
          </Text>
        </Touchable>
      </Stack>
      <Stack align="center" gap={4} style={tall ? styles.brand : styles.smallBrand}>
        <Stack row={!tall} align="center" gap={10}>
          <Mark onFill size={tall ? 88 : 44} />
          <Text variant="display" tone="onFill">
            {t('common.appName')}
          </Text>
        </Stack>
        <Text center tone="onFill">
          {t('common.tagline')}
        </Text>
      </Stack>
    </View>
  );
}

export function Promises(): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack row align="flex-start" gap={4} style={useStyles().promises}>
      {promises.map(({key, icon, tone}) => (
        <Stack key={key} fill align="center" gap={6}>
          <IconTile name={icon} tone={tone} size={48} />
          <Text center variant="caption" weight={600}>
            {t(`auth.promises.${key}`)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  hero: {paddingBottom: OVERLAP, backgroundColor: colors.primaryFill},
  bar: {paddingHorizontal: 6, paddingTop: 6},
  language: {
    minHeight: layout.target,
    marginLeft: 'auto',
    paddingHorizontal: layout.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  brand: {paddingTop: 24, paddingBottom: 40},
  smallBrand: {paddingBottom: layout.gutter},
  promises: {
    marginTop: -OVERLAP,
    paddingTop: 24,
    paddingHorizontal: layout.gutter,
    borderTopLeftRadius: OVERLAP,
    borderTopRightRadius: OVERLAP,
    backgroundColor: colors.background,
  },
}));
