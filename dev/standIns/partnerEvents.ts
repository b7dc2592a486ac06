import {request} from 'undici';
import {signedHeaders} from '../../server/partners/signedHttp';
import {type Queries, sql} from '../../server/platform/database';
import type {PartnerSetup} from './signedPartner';

interface EventOptions {
  eventId: string;
  /** The partner knows of the event, and tells of it only when it is asked. */
  loseWebhook: boolean;
}

/** Keeps an event for `status` calls. */
export async function keepEvent(
  db: Queries,
  subject: string,
  event: {eventId: string},
): Promise<void> {
  await db.run(sql`
    INSERT INTO dev.events (subject, event_id, event)
    VALUES (${subject}, ${event.eventId}, ${JSON.stringify(event)}) ON CONFLICT DO NOTHING`);
}

/** Keeps an event, and posts it to our server's webhook as a partner would. */
export async function raiseEvent(
  {database, secret, clock, serverUrl}: PartnerSetup,
  webhook: 'bank' | 'gateway' | 'carrier',
  subject: string,
  {loseWebhook, ...event}: EventOptions & Record<string, unknown>,
): Promise<void> {
  const body = JSON.stringify(event);
  await keepEvent(database, subject, event);
  if (!loseWebhook) {
    const headers = signedHeaders(secret, clock.now(), {operation: webhook, body});
    const response = await request(`${serverUrl}/webhooks/${webhook}`, {
      method: 'POST',
      headers,
      body,
    });
    const answer = await response.body.text();
    if (response.statusCode !== 200) {
      throw new Error(`The ${webhook} webhook was refused: ${answer}`);
    }
  }
}

export async function eventsOf(
  {database}: PartnerSetup,
  subject: string,
): Promise<{events: object[]}> {
  const rows = await database.rows<{event: object}>(sql`
    SELECT event FROM dev.events WHERE subject = ${subject}`);
  return {events: rows.map(row => row.event)};
}
