import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {readMembershipMemo} from '../../../models/operatorMemberships';
import {Notice} from '../../../src/components';
import {goTo} from '../../frame/address';

/** For an unmatched payment whose memo is one that Membership hands out. */
export function MembershipHint({memo}: {memo: string}): ReactElement | null {
  const {t} = useTranslation('console', {keyPrefix: 'memberships.record'});
  const action = {label: t('action'), onPress: () => goTo('memberships', 'record')};
  return readMembershipMemo(memo) ? (
    <Notice icon="crown" tone="gold" text={t('seen')} action={action} />
  ) : null;
}
