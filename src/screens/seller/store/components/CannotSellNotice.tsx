import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ViewStyle} from 'react-native';
import type {Store} from '../../../../../models/stores';
import {type Action, Notice} from '../../../../components';
import {standingLooks, standingOf} from '../standing';

interface Props {
  store?: Store;
  action?: Action;
  style?: ViewStyle;
}

/** Says why products cannot go on sale, while that is so. */
export function CannotSellNotice({store, ...notice}: Props): ReactElement | null {
  const {t} = useTranslation();
  const standing = store && standingOf(store);
  return standing && standing !== 'approved' ? (
    <Notice {...standingLooks[standing]} {...notice} text={t(`store.cannotSell.${standing}`)} />
  ) : null;
}
