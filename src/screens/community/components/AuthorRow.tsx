import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Author} from '../../../../models/community';
import {Avatar, Icon, Stack, Text, Touchable} from '../../../components';
import {layout} from '../../../utils/theme';

interface Props {
  author: Author;
  subtitle: string;
  /** A button at its end. */
  children: ReactNode;
}

/** A verified store's name opens its page. */
export function AuthorRow({
  author: {name, storeId, logoUrl},
  subtitle,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const Frame = storeId ? Touchable : View;
  return (
    <Stack row gap={4}>
      <Frame
        onPress={storeId ? () => navigation.navigate('Factory', {id: storeId}) : undefined}
        style={styles.author}>
        <Avatar name={name} uri={logoUrl} size={40} />
        <Stack fill gap={0}>
          <Stack row gap={4}>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {name || t('community.nameless')}
            </Text>
            {storeId ? (
              <View accessible role="img" aria-label={t('community.verified')}>
                <Icon name="check-decagram" size={15} tone="success" />
              </View>
            ) : null}
          </Stack>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        </Stack>
      </Frame>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  author: {flex: 1, minHeight: layout.target, flexDirection: 'row', alignItems: 'center', gap: 10},
  name: {flexShrink: 1},
});
