import {useTranslation} from 'react-i18next';
import {Share} from 'react-native';
import {formatVnd} from '../../models/money';
import type {Product} from '../../models/products';
import {productLink, storeLink} from '../../models/sharing';
import type {IconName} from '../components';
import {useServices} from '../context/ServicesContext';
import {useCopy} from './useCopy';

/** Opens the system's share sheet or, where there is none, copies the message. */
export function useShare(): (message: string) => Promise<unknown> {
  const copy = useCopy();
  // A browser reports a closed sheet as a failure.
  return message =>
    Share.share({message}).catch((error: Error) =>
      error.name === 'AbortError' ? undefined : copy(message),
    );
}

interface ShareAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface ShareActions {
  product(product: Pick<Product, 'id' | 'title' | 'price'>): ShareAction;
  store(store: {id: string; name: string}): ShareAction;
}

/** The links are made here, so that what came from a list or is shown offline can be shared too. */
export function useShareActions(): ShareActions {
  const {t} = useTranslation();
  const {url} = useServices().server;
  const share = useShare();
  const action = (label: string, message: string): ShareAction => ({
    icon: 'share-variant-outline',
    label,
    onPress: () => share(message),
  });
  return {
    product: ({id, title, price}) =>
      action(t('common.shareProduct'), `${title} · ${formatVnd(price)}\n${productLink(url, id)}`),
    store: ({id, name}) => action(t('common.shareStore'), `${name}\n${storeLink(url, id)}`),
  };
}
