import {Fragment, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChatMessage} from '../../../../models/chat';
import type {Product} from '../../../../models/products';
import {Badge, Divider, Icon, Stack, Text} from '../../../components';
import {Bubble} from './Bubble';
import {OrderRow, ProductRow} from './Cards';

interface Props {
  message: ChatMessage;
  reader: 'user' | 'operator';
  onOpenOrder: (id: string) => void;
  onOpenProduct?: (product: Product) => void;
  renderProductAction?: (product: Product) => ReactNode;
  /** Buttons, at the foot of an answer. */
  children?: ReactNode;
}

export function MessageView({
  message,
  reader,
  onOpenOrder,
  onOpenProduct,
  renderProductAction,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {author, text, products, orders} = message;
  if (author === 'system') {
    const mode = message.switchedTo ?? 'bot';
    return (
      <Stack align="center">
        <Badge
          sentence
          tone="text"
          icon={mode === 'human' ? 'headset' : 'creation'}
          label={t(`support.switchedTo.${mode}`)}
        />
      </Stack>
    );
  }

  const own = author === reader;
  const asked = author === 'user';
  const cards = [
    ...products.map(product => (
      <ProductRow
        key={product.id}
        product={product}
        onPress={onOpenProduct && (() => onOpenProduct(product))}
        action={!asked && renderProductAction?.(product)}
      />
    )),
    ...orders.map(order => (
      <Fragment key={order.id}>
        {!asked && <Divider />}
        <OrderRow order={order} onPress={() => onOpenOrder(order.id)} />
      </Fragment>
    )),
  ];
  if (!asked) {
    return (
      <Bubble author={author} own={own} text={text} wide={cards.length > 0}>
        {cards}
        {children}
      </Bubble>
    );
  }
  return (
    <Stack gap={4}>
      {cards.length > 0 && (
        <Bubble wide author={author} own={own}>
          {cards}
        </Bubble>
      )}
      <Bubble author={author} own={own} text={text} />
      {message.byVoice && (
        <Stack row gap={4} justify={own ? 'flex-end' : 'flex-start'}>
          <Icon name="phone-outline" size={13} tone="muted" />
          <Text variant="caption" tone="muted">
            {t('support.byVoice')}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}
