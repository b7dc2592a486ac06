import {type ReactElement, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {MyMembership} from '../../../../models/memberships';
import {formatVnd} from '../../../../models/money';
import {formatDate} from '../../../../models/time';
import {Icon, Label, Mark, Stack, Text} from '../../../components';
import {ThemeProvider} from '../../../context/ThemeContext';
import {darkTheme} from '../../../utils/theme';

export const CARD_HEIGHT = 204;

/** A card is an object, so it is dark in either theme. */
export function MemberCard({mine}: {mine?: MyMembership}): ReactElement {
  const {t} = useTranslation();
  const sheen = useId();
  const lapsed = mine?.memberUntil && mine.daysLeft === null;
  const tone = lapsed ? 'muted' : 'gold';
  return (
    <ThemeProvider preference="dark">
      <View style={[styles.card, {borderColor: darkTheme.colors[tone]}]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={sheen} x1={0} y1={0} x2={1} y2={1}>
                <Stop offset={0} stopColor="#312E81" />
                <Stop offset={0.55} stopColor="#1E1B4B" />
                <Stop offset={1} stopColor={darkTheme.colors.background} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${sheen})`} />
          </Svg>
        </View>
        <Stack row gap={10}>
          <Mark onFill size={38} />
          <Stack fill>
            <Text variant="heading">{t('common.appName')}</Text>
          </Stack>
          <Icon name="crown" size={32} tone={tone} />
        </Stack>
        <Text role="heading" variant="total" tone={tone} style={styles.name}>
          {t('membership.card.name')}
        </Text>
        {mine?.memberUntil ? (
          <Stack row wrap justify="space-between">
            <Stack gap={0}>
              <Label>{t(lapsed ? 'membership.card.ended' : 'membership.card.until')}</Label>
              <Text variant="price" tone={lapsed ? 'danger' : 'text'}>
                {formatDate(mine.memberUntil)}
              </Text>
            </Stack>
            <Stack gap={0} align="flex-end">
              <Label>{t('membership.card.saved')}</Label>
              <Text variant="price">{formatVnd(mine.savedVnd)}</Text>
            </Stack>
          </Stack>
        ) : (
          <Text weight={600}>{t('membership.card.pitch')}</Text>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    padding: 20,
    gap: 12,
    justifyContent: 'space-between',
    borderRadius: 24,
    borderWidth: 1,
    overflow: 'hidden',
  },
  name: {letterSpacing: 1.5, textTransform: 'uppercase'},
});
