import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Store} from '../../../../../models/stores';
import {Divider, EventCard, Label, Stack, Text} from '../../../../components';
import {standingLooks, standingOf} from '../standing';

export function StandingCard({
  store,
  children,
}: {
  store: Store;
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const standing = standingOf(store);
  return (
    <EventCard
      {...standingLooks[standing]}
      title={t(`store.standing.${standing}`)}
      subtitle={t(`store.meaning.${standing}`)}>
      {store.statusReason ? (
        <>
          <Divider />
          <Stack gap={2}>
            <Label>{t('store.reason')}</Label>
            <Text>{store.statusReason}</Text>
          </Stack>
        </>
      ) : null}
      {children}
    </EventCard>
  );
}
