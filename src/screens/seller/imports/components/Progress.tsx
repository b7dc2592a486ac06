import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportDetail} from '../../../../../models/imports';
import {groupDigits} from '../../../../../models/money';
import {Card, Meter, Row, ScrollBody, Text} from '../../../../components';

export function Progress({run}: {run: ImportDetail}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'imports'});
  const {status, progress, productCount} = run;
  const percent = Math.floor((100 * progress) / Math.max(1, productCount));
  return (
    <ScrollBody>
      <Card>
        <Row
          icon={status === 'applying' ? 'file-import-outline' : 'storefront-outline'}
          title={t(`status.${status}`)}
          subtitle={t('running.count', {
            done: groupDigits(progress),
            total: groupDigits(productCount),
          })}
          trailing={
            <Text variant="total" tone="primary">
              {percent}%
            </Text>
          }
        />
        <View
          accessible
          role="progressbar"
          aria-label={t(`status.${status}`)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}>
          <Meter share={percent / 100} tone="primary" />
        </View>
      </Card>
      <Text center variant="caption" tone="muted">
        {t('running.hint')}
      </Text>
    </ScrollBody>
  );
}
