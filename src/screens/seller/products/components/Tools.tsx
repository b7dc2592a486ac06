import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  type Action,
  Card,
  type IconName,
  IconTile,
  ListTop,
  Stack,
  Text,
} from '../../../../components';
import {useRefetchOnReturn} from '../../../../hooks/useRefetchOnReturn';
import {useStockCountsQuery} from '../../../../services/stockApi';

function Tool({
  icon,
  label,
  warning,
  onPress,
}: Action & {icon: IconName; warning?: string}): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tool}>
      <IconTile name={icon} size={32} tone={warning ? 'danger' : 'primary'} />
      <Stack fill gap={0}>
        <Text variant="chip">{label}</Text>
        {warning && (
          <Text variant="caption" tone="danger">
            {warning}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

/** The ways to work on many products at once. */
export function Tools(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const counts = useStockCountsQuery();
  const low = counts.currentData?.low;
  useRefetchOnReturn(counts);
  return (
    <ListTop>
      <Stack row>
        <Tool
          icon="file-import-outline"
          label={t('imports.title')}
          onPress={() => navigation.navigate('Import')}
        />
        <Tool
          icon="warehouse"
          label={t('stock.title')}
          warning={low ? t('stock.low', {low}) : undefined}
          onPress={() => navigation.navigate('Stock')}
        />
      </Stack>
    </ListTop>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    gap: 8,
    borderRadius: 16,
  },
});
