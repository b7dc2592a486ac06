import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LiveComment} from '../../../../../models/liveComments';
import type {LiveStudio, Pin} from '../../../../../models/lives';
import {IconButton, Stack} from '../../../../components';
import {useAttempt} from '../../../../hooks/useAttempt';
import {CommentBox} from '../../../live/components/CommentBox';
import {Pins} from '../../../live/components/Pins';
import {useEditLive} from '../useEditLive';
import {type Picked, PinSheet} from './PinSheet';

interface Props {
  live: LiveStudio;
  replyToId?: string;
  onPosted: (comment: LiveComment) => void;
  /** Take the comment box's place until the camera sends. */
  buttons?: ReactNode;
}

export function StudioDock({live, buttons, ...box}: Props): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'goLive.pins'});
  const attempt = useAttempt();
  const edit = useEditLive(live.id);
  const [pinning, setPinning] = useState(false);
  const save = (picked: Picked[]): Promise<void> =>
    attempt(async () => {
      await edit({pinnedProductIds: picked.map(({productId}) => productId)});
      setPinning(false);
    });
  const toggleShown = ({isShown, productId, number}: Pin): Promise<void> =>
    attempt(
      () => edit({shownProductId: isShown ? null : productId}),
      isShown ? undefined : t('nowShown', {number}),
    );
  const pinButton = (
    <IconButton icon="pin-outline" label={t('choose')} onPress={() => setPinning(true)} />
  );
  return (
    <>
      <Pins
        pins={live.pins}
        renderAction={pin => (
          <Stack row gap={0}>
            <IconButton
              icon={pin.isShown ? 'bullhorn' : 'bullhorn-outline'}
              tone={pin.isShown ? 'danger' : 'primary'}
              label={t(pin.isShown ? 'stopShowing' : 'show', {title: pin.title})}
              onPress={() => toggleShown(pin)}
            />
            <IconButton
              icon="pin-off-outline"
              tone="muted"
              label={t('unpin', {title: pin.title})}
              onPress={() => save(live.pins.filter(other => other !== pin))}
            />
          </Stack>
        )}
      />
      {buttons ? (
        <Stack row gap={8}>
          {buttons}
          {pinButton}
        </Stack>
      ) : (
        <CommentBox liveId={live.id} {...box}>
          {pinButton}
        </CommentBox>
      )}
      {pinning && <PinSheet pinned={live.pins} onSave={save} onClose={() => setPinning(false)} />}
    </>
  );
}
