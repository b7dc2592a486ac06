import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import type {ChatMessage} from '../../../../models/chat';
import {useOpenProduct} from '../../product/useOpenProduct';
import {AddToCart} from './AddToCart';
import {MessageView} from './MessageView';

/** A message of the user's own thread, whose cards lead into the app. */
export function MyMessage(props: {message: ChatMessage; children?: ReactNode}): ReactElement {
  const navigation = useNavigation();
  const openProduct = useOpenProduct();
  return (
    <MessageView
      {...props}
      reader="user"
      onOpenProduct={openProduct}
      onOpenOrder={id => navigation.navigate('Order', {id})}
      renderProductAction={product => <AddToCart product={product} />}
    />
  );
}
