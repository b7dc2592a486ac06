import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MOST_PINS, type Pin} from '../../../../../models/lives';
import {formatVnd, groupDigits} from '../../../../../models/money';
import {LONGEST_QUERY} from '../../../../../models/products';
import {
  Button,
  Checkbox,
  EmptyState,
  itemsOf,
  Picture,
  QueryView,
  SearchBox,
  Sheet,
  Stack,
  Text,
} from '../../../../components';
import {useDebounced} from '../../../../hooks/useDebounced';
import {useMyProductsInfiniteQuery} from '../../../../services/sellerProductsApi';

export type Picked = Pick<Pin, 'productId' | 'title' | 'image'>;

interface Props {
  pinned: Picked[];
  onSave: (picked: Picked[]) => unknown;
  onClose: () => void;
}

export function PinSheet({pinned, onSave, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [picked, setPicked] = useState(pinned);
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed);
  const query = useMyProductsInfiniteQuery({q, status: 'active'});
  const rows = itemsOf(query.currentData?.pages).map(({id, title, images, price, stock}) => {
    const others = picked.filter(({productId}) => productId !== id);
    const image = images[0] ?? null;
    return (
      <Checkbox
        key={id}
        label={title}
        checked={others.length < picked.length}
        disabled={others.length >= MOST_PINS}
        onChange={on => setPicked(on ? [...others, {productId: id, title, image}] : others)}>
        <Picture uri={image} size={48} />
        <Stack fill gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {formatVnd(price)} · {t('live.left', {units: groupDigits(stock)})}
          </Text>
        </Stack>
      </Checkbox>
    );
  });
  return (
    <Sheet
      visible
      title={t('goLive.pins.choose')}
      onClose={onClose}
      pinned={
        <SearchBox
          placeholder={t('catalogue.searchHint')}
          maxLength={LONGEST_QUERY}
          value={typed}
          onChangeText={setTyped}
        />
      }
      footer={
        <Button
          fill
          label={t('goLive.pins.done', {picked: picked.length, most: MOST_PINS})}
          onPress={() => onSave(picked)}
        />
      }>
      <QueryView query={query}>
        {() =>
          rows.length > 0 ? (
            rows
          ) : (
            <EmptyState icon="tag-outline" title={t(q ? 'common.noMatches' : 'goLive.pins.none')} />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button variant="link" label={t('goLive.pins.more')} onPress={query.fetchNextPage} />
      )}
    </Sheet>
  );
}
