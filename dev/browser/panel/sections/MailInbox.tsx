import type {ReactElement} from 'react';
import {mailRoute} from '../../../contracts/partners';
import {useLive} from '../devApi';
import {Message, Section} from '../parts';

export function MailInbox(): ReactElement {
  const letters = useLive(mailRoute).data?.items;
  return (
    <Section title="Mail inbox" hint="Every e-mail that the server sends, to any address.">
      <div className="list" role="log">
        {letters?.length === 0 && (
          <p className="empty">Add an address in the app's Profile and its code arrives here.</p>
        )}
        {letters?.map(letter => (
          <Message key={letter.at + letter.to + letter.subject + letter.text} {...letter} />
        ))}
      </div>
    </Section>
  );
}
