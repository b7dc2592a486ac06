import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Line} from '../../../../models/cart';
import type {PostedComment} from '../../../../models/liveComments';
import type {LiveRoom, Pin} from '../../../../models/lives';
import {Badge, Button, IconButton, Notice, Sheet, Stack} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {usePriceOf} from '../../../hooks/usePriceOf';
import {useUser} from '../../../hooks/useStore';
import {useWhenSignedIn} from '../../../hooks/useWhenSignedIn';
import {useCartAction} from '../../../navigations/AppScreen';
import {useAddToCart} from '../../cart/useAddToCart';
import {useOpenProduct} from '../../product/useOpenProduct';
import {CommentBox} from '../components/CommentBox';
import {Comments} from '../components/Comments';
import {PinCard, type PinControls, Pins} from '../components/Pins';
import {Stage} from '../components/Stage';
import type {Room} from '../useRoom';
import {CartNews} from './CartNews';
import {Show} from './Show';
import {VariantSheet} from './VariantSheet';

export function Watching({live, room}: {live: LiveRoom; room: Room}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const online = useOnline();
  const cart = useCartAction(true);
  const whenSignedIn = useWhenSignedIn();
  const addToCart = useAddToCart();
  const openProduct = useOpenProduct();
  const priceOf = usePriceOf();
  const [posted, setPosted] = useState<PostedComment>();
  const [sheet, setSheet] = useState<{variantsOf?: string}>();
  const {pins} = live;
  const onAir = live.status === 'live';
  const choosing = pins.find(pin => pin.productId === sheet?.variantsOf);
  const closeSheet = (): void => setSheet(undefined);

  function add(line: Line): unknown {
    closeSheet();
    const pin = pins.find(({variants}) => variants.some(({id}) => id === line.variantId));
    const images = pin?.image ? [pin.image] : [];
    return pin && whenSignedIn(() => addToCart({...live, ...pin, images}, line));
  }

  function buy({productId, variants: [only, another]}: Pin): unknown {
    return only && !another ? add({variantId: only.id, qty: 1}) : setSheet({variantsOf: productId});
  }

  const controls: PinControls = {
    onOpen(pin) {
      closeSheet();
      openProduct({...pin, id: pin.productId, unitPrice: priceOf(pin)});
    },
    renderAction: pin => (
      <Button
        small
        label={t('live.add')}
        aria-label={t('support.addToCart', {title: pin.title})}
        disabled={pin.stock === 0}
        onPress={() => buy(pin)}
      />
    ),
  };
  const buttons = (
    <>
      {pins.length > 1 && (
        <IconButton icon="shopping-outline" label={t('live.pins')} onPress={() => setSheet({})} />
      )}
      <IconButton {...cart} />
    </>
  );
  const openStore = (): void => navigation.navigate('Factory', {id: live.storeId});
  const instead = onAir
    ? {label: t('live.signIn'), onPress: () => navigation.navigate('SignIn')}
    : {label: t('live.visit'), onPress: openStore};

  return (
    <Stage
      live={live}
      picture={<Show live={live} />}
      close={{label: t('live.leave'), onPress: () => navigation.goBack()}}
      onOpenStore={openStore}
      dock={
        <>
          <Pins pins={pins} {...controls} />
          {onAir && user ? (
            <CommentBox
              liveId={live.id}
              onPosted={comment => {
                room.show(comment);
                // Chatter leaves the last order's undo in place.
                setPosted(last => (last && comment.cart.length === 0 ? last : comment));
              }}>
              {buttons}
            </CommentBox>
          ) : (
            <Stack row gap={4}>
              <Button small fill variant="outline" {...instead} />
              {buttons}
            </Stack>
          )}
        </>
      }>
      {onAir && <Comments comments={room.comments} />}
      {onAir && online && room.lost && (
        <Notice icon="sync" tone="gold" text={t('live.commentsLost')} />
      )}
      {onAir && posted && <CartNews key={posted.id} comment={posted} pins={pins} onAdd={add} />}
      {onAir && !posted && pins[0] && (
        <Badge
          sentence
          tone="onFill"
          icon="cart-plus"
          label={t(pins[0].isShown ? 'live.tipShown' : 'live.tip', {number: pins[0].number})}
        />
      )}
      <Sheet visible={!!sheet && !sheet.variantsOf} title={t('live.pins')} onClose={closeSheet}>
        {pins.map(pin => (
          <PinCard key={pin.productId} pin={pin} {...controls} />
        ))}
      </Sheet>
      {choosing && <VariantSheet pin={choosing} onAdd={add} onClose={closeSheet} />}
    </Stage>
  );
}
