import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {LARGEST_PAGE} from '../../../../models/paging';
import type {Area} from '../../../../models/places';
import {QueryView, RadioRow, Skeleton, Stack, Text} from '../../../components';
import {useProvincesQuery, useWardsInfiniteQuery} from '../../../services/placesApi';

interface AreaChoice {
  chosen: string;
  onChoose: (area: Area) => void;
}

export interface AreaSearch extends AreaChoice {
  q: string;
}

export function Provinces({q, ...choice}: AreaSearch): ReactElement {
  const provinces = useProvincesQuery({q, limit: LARGEST_PAGE});
  return (
    <QueryView query={provinces} skeleton={<AreasSkeleton />}>
      {({items}) => <Areas areas={items} {...choice} />}
    </QueryView>
  );
}

export function Wards({province, q, ...choice}: AreaSearch & {province: string}): ReactElement {
  const wards = useWardsInfiniteQuery({code: province, q, limit: LARGEST_PAGE});
  const {fetchNextPage} = wards;
  const incomplete = wards.hasNextPage && !wards.isFetching && !wards.isError;

  // No province has more than two pages of wards, so the list is always shown whole.
  useEffect(() => {
    if (incomplete) {
      void fetchNextPage();
    }
  }, [fetchNextPage, incomplete]);

  return (
    <QueryView query={wards} skeleton={<AreasSkeleton />}>
      {({pages}) => <Areas areas={pages.flatMap(page => page.items)} {...choice} />}
    </QueryView>
  );
}

function Areas({areas, chosen, onChoose}: AreaChoice & {areas: Area[]}): ReactElement {
  const {t} = useTranslation();
  return areas.length === 0 ? (
    <Text center tone="muted">
      {t('common.noMatches')}
    </Text>
  ) : (
    <Stack role="radiogroup" gap={areas.some(area => area.formerly) ? 16 : 4}>
      {areas.map(area => (
        <RadioRow
          key={area.code}
          title={area.name}
          subtitle={area.formerly && t('addresses.formerly', {name: area.formerly})}
          checked={area.code === chosen}
          onPress={() => onChoose(area)}
        />
      ))}
    </Stack>
  );
}

function AreasSkeleton(): ReactElement {
  return (
    <Stack gap={28}>
      {(['60%', '45%', '70%', '50%', '65%'] as const).map(width => (
        <Skeleton key={width} width={width} height={20} />
      ))}
    </Stack>
  );
}
