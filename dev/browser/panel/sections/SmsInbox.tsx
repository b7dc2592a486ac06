import type {ReactElement} from 'react';
import {formatPhone} from '../../../../models/fields';
import {smsRoute} from '../../../contracts/controls';
import {useLive} from '../devApi';
import {Message, Section} from '../parts';

export function SmsInbox(): ReactElement {
  const messages = useLive(smsRoute).data?.items;
  return (
    <Section title="SMS inbox" hint="Every text that the server sends, to any number.">
      <div className="list" role="log">
        {messages?.length === 0 && (
          <p className="empty">Ask the app for a sign-in code and it arrives here.</p>
        )}
        {messages?.map(({phone, ...message}) => (
          <Message key={message.at + phone} to={formatPhone(phone)} {...message} />
        ))}
      </div>
    </Section>
  );
}
