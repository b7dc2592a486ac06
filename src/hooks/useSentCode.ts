import {useState} from 'react';
import type {CodeSent} from '../../models/accounts';
import {SECOND} from '../../models/time';

export interface SentCode {
  /** A phone number or an e-mail address. */
  to: string;
  resendAt: number;
}

interface CodeSending {
  /** The code to ask for. There is none while its address is being typed. */
  awaited?: SentCode;
  lastTo: string;
  send(to: string): Promise<void>;
  changeAddress(): void;
  /** For when the code has been spent. */
  forget(): void;
}

export function useSentCode(request: (to: string) => Promise<CodeSent>): CodeSending {
  const [sent, setSent] = useState<SentCode>();
  const [changing, setChanging] = useState(false);
  return {
    awaited: changing ? undefined : sent,
    lastTo: sent?.to ?? '',
    async send(to) {
      // Coming back with the same address keeps the code that is already on its way.
      if (to !== sent?.to || Date.now() >= sent.resendAt) {
        const {resendInSeconds} = await request(to);
        setSent({to, resendAt: Date.now() + resendInSeconds * SECOND});
      }
      setChanging(false);
    },
    changeAddress: () => setChanging(true),
    forget: () => setSent(undefined),
  };
}
