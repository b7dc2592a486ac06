import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sayProblem} from '../../../../models/problems';
import {Button, Chip, NumberField, Sheet, Stack} from '../../../components';
import {useSettings} from '../../../hooks/useStore';
import {type PriceRange, rangeProblem, rangeText} from '../priceRange';

const commonRanges: PriceRange[] = [
  {maxPrice: 100_000},
  {minPrice: 100_000, maxPrice: 300_000},
  {minPrice: 300_000, maxPrice: 700_000},
  {minPrice: 700_000},
];
const bounds = ['minPrice', 'maxPrice'] as const;

interface Props {
  range: PriceRange;
  onChange: (range: PriceRange) => void;
  onClose: () => void;
}

export function PriceSheet({range, onChange, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [{language}] = useSettings();
  const [typed, setTyped] = useState(range);
  // Half-typed amounts are nearly always wrong, so problems wait for the first try.
  const [tried, setTried] = useState(false);
  const unreadable = (amount?: number): string | undefined =>
    Number.isNaN(amount) ? sayProblem('amount', language) : undefined;
  const problems = {
    minPrice: unreadable(typed.minPrice),
    maxPrice: unreadable(typed.maxPrice) ?? rangeProblem(typed),
  };

  function choose({minPrice, maxPrice}: PriceRange): void {
    onChange({minPrice, maxPrice});
    onClose();
  }

  function apply(): void {
    setTried(true);
    if (!problems.minPrice && !problems.maxPrice) {
      choose(typed);
    }
  }

  return (
    <Sheet
      visible
      title={t('catalogue.search.price')}
      onClose={onClose}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={t('catalogue.search.anyPrice')}
            onPress={() => choose({})}
          />
          <Button fill label={t('catalogue.search.apply')} onPress={apply} />
        </>
      }>
      <Stack row wrap gap={6}>
        {commonRanges.map(common => (
          <Chip
            key={rangeText(common)}
            label={rangeText(common) ?? ''}
            selected={bounds.every(bound => common[bound] === typed[bound])}
            onPress={() => choose(common)}
          />
        ))}
      </Stack>
      {bounds.map(bound => (
        <NumberField
          key={bound}
          suffix="₫"
          label={t(`catalogue.search.${bound}`)}
          value={typed[bound]}
          error={tried ? problems[bound] : undefined}
          onChange={amount => setTyped({...typed, [bound]: amount ?? undefined})}
          onSubmitEditing={apply}
        />
      ))}
    </Sheet>
  );
}
