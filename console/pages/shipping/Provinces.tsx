import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LARGEST_PAGE} from '../../../models/paging';
import {withoutKind} from '../../../models/places';
import {type Coverage, coverageOf, coverages, type PriceList} from '../../../models/priceList';
import {
  Chip,
  ChipWrap,
  Label,
  QueryView,
  RadioRow,
  Sheet,
  Stack,
  Text,
} from '../../../src/components';
import {useProvincesQuery} from '../../../src/services/placesApi';

interface Props {
  list: PriceList;
  onChange: (part: Partial<PriceList>) => void;
}

export function Provinces({list, onChange}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping.prices'});
  const query = useProvincesQuery({limit: LARGEST_PAGE});
  const [moving, setMoving] = useState<{code: string; name: string}>();

  function move(code: string, coverage: Coverage): void {
    onChange({provinces: {...list.provinces, [code]: coverage}});
    setMoving(undefined);
  }

  return (
    <>
      <Text tone="muted">{t('provincesHint')}</Text>
      <QueryView query={query}>
        {({items}) =>
          coverages.map(coverage => {
            const own = items.filter(({code}) => coverageOf(list, code) === coverage);
            const name = t(`coverages.${coverage}`);
            return (
              <Stack key={coverage} gap={2} role="group" aria-label={name}>
                <Label>{`${name} · ${own.length}`}</Label>
                <ChipWrap>
                  {own.map(province => (
                    <Chip
                      key={province.code}
                      icon={coverage === 'not_served' ? 'cancel' : undefined}
                      label={withoutKind(province.name)}
                      onPress={() => setMoving(province)}
                    />
                  ))}
                </ChipWrap>
              </Stack>
            );
          })
        }
      </QueryView>
      {moving && (
        <Sheet visible title={moving.name} onClose={() => setMoving(undefined)}>
          <Stack role="radiogroup" aria-label={moving.name}>
            {coverages.map(coverage => (
              <RadioRow
                key={coverage}
                title={t(`coverages.${coverage}`)}
                subtitle={coverage === 'not_served' ? t('notServedHint') : undefined}
                checked={coverageOf(list, moving.code) === coverage}
                onPress={() => move(moving.code, coverage)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
