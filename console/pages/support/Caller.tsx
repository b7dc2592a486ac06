import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatPhone} from '../../../models/fields';
import type {Handoff} from '../../../models/operatorChats';
import {formatMoment} from '../../../models/time';
import {Avatar, Badge, Row, Stack} from '../../../src/components';

/** Who asked for a person. What goes beside them wraps beneath in a narrow window. */
export function Caller({thread, children}: {thread: Handoff; children: ReactNode}): ReactElement {
  const {displayName, code} = thread;
  const phone = formatPhone(thread.phone);
  return (
    <Stack row wrap gap={8}>
      <Stack style={styles.who}>
        <Row
          leading={<Avatar name={displayName} />}
          title={displayName || phone}
          subtitle={displayName ? `${phone} · ${code}` : code}
        />
      </Stack>
      {children}
    </Stack>
  );
}

export function Standing({
  thread: {mode, waitingSince, operatorPhone},
}: {
  thread: Handoff;
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'support'});
  return (
    <>
      {operatorPhone ? (
        <Badge
          sentence
          tone="success"
          icon="headset"
          label={t('answeredBy', {phone: formatPhone(operatorPhone)})}
        />
      ) : null}
      {waitingSince && (
        <Badge
          sentence
          tone="gold"
          icon="timer-sand"
          label={t('waiting', {moment: formatMoment(waitingSince)})}
        />
      )}
      {mode === 'bot' && <Badge sentence icon="creation" label={t('withAssistant')} />}
    </>
  );
}

const styles = StyleSheet.create({who: {flexGrow: 1, flexShrink: 1, flexBasis: 220}});
