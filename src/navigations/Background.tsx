import type {ReactElement} from 'react';
import {ProgressSender} from '../screens/learn/ProgressSender';
import {PurchaseResumer} from '../screens/membership/PurchaseResumer';
import {Announcer} from '../screens/notifications/Announcer';

/** What goes on behind every screen. */
export function Background(): ReactElement {
  return (
    <>
      <Announcer />
      <PurchaseResumer />
      <ProgressSender />
    </>
  );
}
