import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Stack, Text, Touchable} from '../../../components';
import {layout} from '../../../utils/theme';
import {type Policy, PolicySheet} from './PolicySheet';

export function Agreement(): ReactElement {
  const {t} = useTranslation();
  const [shown, setShown] = useState<Policy>();
  const link = (policy: Policy): ReactElement => (
    <Touchable role="link" onPress={() => setShown(policy)} style={styles.link}>
      <Text variant="caption" weight={700} tone="primary">
        {t(`policies.${policy}.title`)}
      </Text>
    </Touchable>
  );
  return (
    <Stack gap={0} style={styles.agreement}>
      <Text center variant="caption" tone="muted">
        {t('auth.agreement')}
      </Text>
      <Stack row wrap gap={4} align="flex-start" justify="center">
        {link('terms')}
        <Text variant="caption" tone="muted">
          {t('auth.and')}
        </Text>
        {link('privacy')}
      </Stack>
      <PolicySheet policy={shown} onClose={() => setShown(undefined)} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  agreement: {marginTop: 'auto'},
  link: {minHeight: layout.target},
});
