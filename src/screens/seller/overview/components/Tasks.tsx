import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Overview} from '../../../../../models/overview';
import {LOW_STOCK_BELOW} from '../../../../../models/stock';
import {Card, Row} from '../../../../components';
import {useLinks} from '../../../../hooks/useLinks';
import {ageOf} from '../../orders/ageOf';

const kinds = [
  {name: 'toAccept', icon: 'package-variant', tone: 'primary', link: 'seller/orders?tab=pending'},
  {name: 'returns', icon: 'backup-restore', tone: 'gold', link: 'seller/returns'},
  {name: 'toHandOver', icon: 'truck-outline', tone: 'primary', link: 'seller/orders?tab=confirmed'},
  {name: 'lowStock', icon: 'alert-outline', tone: 'danger', link: 'seller/stock'},
  {name: 'reviews', icon: 'star-outline', tone: 'gold', link: 'seller/reviews'},
] as const;

const firstSteps = [
  {name: 'import', icon: 'file-upload-outline', link: 'seller/import'},
  {name: 'add', icon: 'tag-plus-outline', link: 'seller/products/edit'},
] as const;

export function Tasks({tasks, oldestToAccept, hasProducts}: Overview): ReactElement {
  const {t} = useTranslation();
  const {open} = useLinks();
  const waiting = kinds.filter(({name}) => tasks[name] > 0);
  const details = {age: oldestToAccept ? ageOf(oldestToAccept, t) : '', limit: LOW_STOCK_BELOW};
  return (
    <Card label={t('overview.toDo')}>
      {waiting.map(({name, link, ...look}) => (
        <Row
          key={name}
          {...look}
          title={t(`overview.tasks.${name}`, {count: tasks[name]})}
          subtitle={t(`overview.hints.${name}`, details)}
          onPress={() => open(link)}
        />
      ))}
      {!hasProducts &&
        firstSteps.map(({name, icon, link}) => (
          <Row
            key={name}
            icon={icon}
            title={t(`overview.start.${name}`)}
            subtitle={t(`overview.start.${name}Hint`)}
            onPress={() => open(link)}
          />
        ))}
      {hasProducts && waiting.length === 0 && (
        <Row
          icon="check-all"
          tone="success"
          title={t('overview.allDone')}
          subtitle={t('overview.allDoneHint')}
        />
      )}
    </Card>
  );
}
