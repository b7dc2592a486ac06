import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sayProblem} from '../../../../models/problems';
import {
  Button,
  Chip,
  ChipWrap,
  Label,
  Stack,
  NumberField,
  SelectField,
  Sheet,
} from '../../../components';
import {useSettings} from '../../../hooks/useStore';
import type {SearchFilters} from '../../../navigations/routes';
import {type PriceRange, rangeProblem, rangeText} from '../priceRange';
import type {Picker} from './FilterChip';

const commonRanges: PriceRange[] = [
  {maxPrice: 100_000},
  {minPrice: 100_000, maxPrice: 300_000},
  {minPrice: 300_000, maxPrice: 700_000},
  {minPrice: 700_000},
];
const bounds = ['minPrice', 'maxPrice'] as const;

interface Props {
  title: string;
  resetLabel: string;
  /** What it sets besides the price. */
  pickers?: Picker[];
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  title,
  resetLabel,
  pickers = [],
  filters,
  onChange,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [{language}] = useSettings();
  const [typed, setTyped] = useState(filters);
  // Half-typed amounts are nearly always wrong, so problems wait for the first try.
  const [tried, setTried] = useState(false);
  const unreadable = (amount?: number): string | undefined =>
    Number.isNaN(amount) ? sayProblem('amount', language) : undefined;
  const problems = {
    minPrice: unreadable(typed.minPrice),
    maxPrice: unreadable(typed.maxPrice) ?? rangeProblem(typed),
  };

  function choose(chosen: SearchFilters): void {
    const names = [...bounds, ...pickers.map(({name}) => name)];
    onChange(Object.fromEntries(names.map(name => [name, chosen[name]])));
    onClose();
  }

  const isPicked = (range: PriceRange): boolean =>
    bounds.every(bound => range[bound] === typed[bound]);

  function pickRange(range: PriceRange): void {
    const {minPrice, maxPrice}: PriceRange = isPicked(range) ? {} : range;
    const take = pickers.length > 0 ? setTyped : choose;
    take({...typed, minPrice, maxPrice});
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
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button fill variant="outline" label={resetLabel} onPress={() => choose({})} />
          <Button fill label={t('catalogue.search.apply')} onPress={apply} />
        </>
      }>
      {pickers.map(picker => (
        <SelectField
          key={picker.name}
          label={picker.title}
          options={picker.options}
          empty={picker.waiting}
          value={typed[picker.name] ?? ''}
          onChange={value => setTyped({...typed, [picker.name]: value || undefined})}
        />
      ))}
      <Stack gap={2}>
        {pickers.length > 0 && <Label>{t('catalogue.search.price')}</Label>}
        <ChipWrap>
          {commonRanges.map(common => (
            <Chip
              key={rangeText(common)}
              label={rangeText(common) ?? ''}
              selected={isPicked(common)}
              onPress={() => pickRange(common)}
            />
          ))}
        </ChipWrap>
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
