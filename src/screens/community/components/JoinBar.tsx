import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar, Button} from '../../../components';
import {useAttempt} from '../../../hooks/useAttempt';
import {useJoinGroupMutation} from '../../../services/communityApi';

/** Stands where a member would write. */
export function JoinBar({groupId}: {groupId: string}): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const [join] = useJoinGroupMutation();
  return (
    <BottomBar>
      <Button
        fill
        icon="account-plus-outline"
        label={t('community.join')}
        onPress={() => attempt(() => join({id: groupId, joined: true}).unwrap())}
      />
    </BottomBar>
  );
}
