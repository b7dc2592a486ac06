import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {Line} from '../../../../models/cart';
import type {CartOutcome, PostedComment} from '../../../../models/liveComments';
import type {Pin} from '../../../../models/lives';
import {formatVnd} from '../../../../models/money';
import {Card, Chip, ChipWrap, IconButton, Notice, Stack, Text, useStrip} from '../../../components';
import {useAttempt} from '../../../hooks/useAttempt';
import {usePriceOf} from '../../../hooks/usePriceOf';
import {useUndoLiveCommentMutation} from '../../../services/livesApi';
import {numbered} from '../components/Pins';

interface QuestionProps {
  outcome: Extract<CartOutcome, {kind: 'choose'}>;
  pins: Pin[];
  onAdd: (line: Line) => unknown;
}

/** Asks which product was meant, and then which of its variants. */
function Question({
  outcome: {productIds, variantIds, qty},
  pins,
  onAdd,
}: QuestionProps): ReactElement | null {
  const {t} = useTranslation();
  const strip = useStrip('gold');
  const priceOf = usePriceOf();
  const [open, setOpen] = useState(productIds);
  const candidates = pins
    .filter(pin => open.includes(pin.productId))
    .map(pin => {
      const meant = pin.variants.filter(({id}) => variantIds.includes(id));
      return meant.length > 0 ? {...pin, variants: meant} : pin;
    });
  const [first, second] = candidates;
  if (!first) {
    return null;
  }

  function add(variantId: string): void {
    setOpen([]);
    onAdd({variantId, qty});
  }

  function narrowTo({productId, variants: [only, another]}: Pin): void {
    return only && !another ? add(only.id) : setOpen([productId]);
  }

  const pricesDiffer = first.variants.some(one => priceOf(one) !== priceOf(first));
  const answers = second
    ? candidates.map(pin => ({
        ...pin,
        label: numbered({...pin, title: shortened(pin.title)}),
        choose: () => narrowTo(pin),
      }))
    : first.variants.map(one => ({
        ...one,
        label: pricesDiffer
          ? `${one.label} · ${formatVnd(priceOf(one))}`
          : one.label || shortened(first.title),
        choose: () => add(one.id),
      }));
  return (
    <Card role="status" style={[strip, styles.question]}>
      <Stack row gap={0}>
        <Text variant="chip" numberOfLines={2} style={styles.words}>
          {second
            ? t('live.whichProduct')
            : t('live.whichVariant', {qty, title: shortened(first.title)})}
        </Text>
        <IconButton
          icon="close"
          size={18}
          tone="muted"
          label={t('live.skip')}
          onPress={() => setOpen([])}
        />
      </Stack>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.answers}>
        <ChipWrap>
          {answers.map(({label, stock, choose}) => (
            <Chip key={label} label={label} unavailable={stock === 0} onPress={choose} />
          ))}
        </ChipWrap>
      </ScrollView>
    </Card>
  );
}

/** What a viewer's comment did to their cart. */
export function CartNews({
  comment,
  ...asking
}: {comment: PostedComment} & Omit<QuestionProps, 'outcome'>): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const [undo, {isSuccess: undone}] = useUndoLiveCommentMutation();
  const goods = comment.cart
    .filter(outcome => outcome.kind === 'added')
    .map(({qty, title, label}) => `${qty} × ${shortened(title)}${label && ` (${label})`}`)
    .join(', ');
  return (
    <>
      {goods !== '' && !undone && (
        <Notice
          icon="cart-check"
          tone="success"
          text={t('live.added', {goods})}
          action={{
            label: t('common.undo'),
            onPress: () => attempt(() => undo({id: comment.id}).unwrap(), t('live.undone')),
          }}
        />
      )}
      {comment.cart.map((outcome, at) =>
        outcome.kind === 'refused' ? (
          <Notice key={at} icon="cart-off" tone="danger" text={outcome.message} />
        ) : (
          outcome.kind === 'choose' && <Question key={at} outcome={outcome} {...asking} />
        ),
      )}
    </>
  );
}

function shortened(title: string): string {
  return title.replace(/^(?=.{25})(.{1,22})\s.+/, '$1…');
}

const styles = StyleSheet.create({
  question: {paddingVertical: 4, paddingRight: 0, gap: 0},
  words: {flex: 1},
  answers: {maxHeight: 124, marginRight: 12},
});
