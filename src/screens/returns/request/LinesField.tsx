import {Fragment, type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatVnd} from '../../../../models/money';
import {returnableQty} from '../../../../models/orderFlow';
import type {Order} from '../../../../models/orders';
import {smallPicture} from '../../../../models/uploads';
import {
  Card,
  Divider,
  FieldError,
  Picture,
  Stack,
  Stepper,
  Text,
  useNarrow,
} from '../../../components';
import {FieldAnchor} from '../../forms/FieldAnchor';
import {nameOf} from '../../orders/components/OrderLines';
import {LineStanding} from '../components/LineStanding';
import type {BoughtLine} from '../returnWindow';
import type {Values} from './values';

interface Props {
  order: Order;
  now: Date;
}

export function LinesField({order, now}: Props): ReactElement {
  const {field, fieldState} = useController<Values, 'quantities'>({name: 'quantities'});
  return (
    <FieldAnchor ref={field.ref}>
      <Card>
        <FieldError error={fieldState.error?.message} />
        {order.items.map((line, index) => (
          <Fragment key={line.variantId}>
            {index > 0 && <Divider />}
            <LinePicker
              {...{order, now, line}}
              qty={field.value[line.variantId] ?? 0}
              onChange={qty => field.onChange({...field.value, [line.variantId]: qty})}
            />
          </Fragment>
        ))}
      </Card>
    </FieldAnchor>
  );
}

interface PickerProps extends Props {
  line: BoughtLine;
  qty: number;
  onChange: (qty: number) => void;
}

function LinePicker({order, now, line, qty, onChange}: PickerProps): ReactElement {
  const {t} = useTranslation();
  const narrow = useNarrow();
  const [typedTooMany, setTypedTooMany] = useState(false);
  const most = returnableQty(order.deliveredAt, line, now);
  const tooMany = most > 0 && (qty > most || (typedTooMany && qty === most));
  const standsApart =
    line.claimedQty > 0 || order.items.some(other => other.returnDays !== line.returnDays);
  return (
    <Stack gap={8} role="group" aria-label={nameOf(line)}>
      <Stack row align="flex-start">
        <Picture
          uri={line.image && smallPicture(line.image)}
          size={narrow ? 44 : 60}
          style={most === 0 && styles.faded}
        />
        <Stack fill gap={4}>
          <Text variant="strong" tone={most > 0 ? 'text' : 'muted'} numberOfLines={2}>
            {line.title}
          </Text>
          {line.label ? (
            <Text variant="caption" tone="muted">
              {line.label}
            </Text>
          ) : null}
          <Stack row wrap gap={4}>
            <View style={narrow ? styles.factsAbove : styles.facts}>
              <Text variant="caption" tone="muted">
                {t('returnForm.bought', {qty: line.qty})}
              </Text>
              <Text variant="chip">{formatVnd(line.unitPrice)}</Text>
            </View>
            {most > 0 && (
              <Stepper
                label={t('returnForm.quantityOf', {name: nameOf(line)})}
                min={0}
                max={most}
                value={qty}
                onChange={onChange}
                onTooHigh={() => setTypedTooMany(true)}
              />
            )}
          </Stack>
          {standsApart && <LineStanding line={line} deliveredAt={order.deliveredAt} now={now} />}
        </Stack>
      </Stack>
      {tooMany && <FieldError error={t('returnForm.atMost', {most})} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  facts: {flexGrow: 1},
  factsAbove: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  faded: {opacity: 0.5},
});
