import type {ReactElement} from 'react';
import {formatPhone} from '../../../../models/fields';
import {formatTime} from '../../../../models/time';
import {type SentSms, smsRoute} from '../../../contracts/controls';
import {useLive} from '../devApi';
import {Section} from '../parts';

function Message({phone, text, at}: SentSms): ReactElement {
  const [, code, rest] = /^(\d*)(.*)$/s.exec(text) ?? [];
  return (
    <article className="message">
      <small>
        To {formatPhone(phone)} · {formatTime(at)}
      </small>
      <strong>{code}</strong>
      {rest}
    </article>
  );
}

export function SmsInbox(): ReactElement {
  const messages = useLive(smsRoute).data?.items;
  return (
    <Section title="SMS inbox" hint="Every text that the server sends, to any number.">
      <div className="list" role="log">
        {messages?.length === 0 && (
          <p className="empty">Ask the app for a sign-in code and it arrives here.</p>
        )}
        {messages?.map(message => (
          <Message key={message.at + message.phone} {...message} />
        ))}
      </div>
    </Section>
  );
}
