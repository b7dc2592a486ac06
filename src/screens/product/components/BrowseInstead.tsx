import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components';
import {useOpenTab} from '../../../hooks/useOpenTab';

/** An empty state whose next step is the market's front page. */
export function BrowseInstead(
  state: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      {...state}
      action={{label: t('catalogue.browse'), onPress: () => openTab('Home')}}
    />
  );
}
