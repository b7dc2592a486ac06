import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../models/money';
import type {Case, CaseKind, Remedy} from '../../../models/operatorMoney';
import {describeOrderEvent} from '../../../models/orderEvents';
import {trackingCodes} from '../../../models/webhooks';
import {useSettings} from '../../../src/hooks/useStore';

const carrierDebts = ['short', 'excess', 'overdue', 'lost'] as const;

type Story =
  | Exclude<CaseKind, 'carrier_balance'>
  | `carrier_${(typeof carrierDebts)[number]}`
  | 'not_cancelled';

function storyOf({kind, detail}: Case): Story {
  if (kind === 'carrier_balance') {
    return `carrier_${carrierDebts.find(debt => debt === detail) ?? 'short'}`;
  }
  return kind === 'contradicting_event' && detail === 'not_cancelled' ? detail : kind;
}

type Sense = Remedy | 'topUp' | 'repaid' | 'wait' | 'waitForScan';

/** Where a remedy's name would not say what it does in this story. */
const senses: Partial<Record<Story, Partial<Record<Remedy, Sense>>>> = {
  short_payment: {cover: 'topUp'},
  carrier_excess: {settled: 'repaid', cover: 'keep'},
  silent_parcel: {noted: 'wait'},
  unscanned_parcel: {noted: 'waitForScan'},
};

interface CaseWords {
  title: string;
  story: string;
  amount: string;
  remedy: (remedy: Remedy) => {title: string; subtitle: string};
}

/** What happened, what is owed to whom, and what each remedy would do. */
export function useCaseWords(subject: Case): CaseWords {
  const {t} = useTranslation('console', {keyPrefix: 'cases'});
  const [{language}] = useSettings();
  const story = storyOf(subject);
  const amount = formatVnd(Math.abs(subject.amountVnd));
  const code = trackingCodes.find(candidate => candidate === subject.detail);
  return {
    title: t(`stories.${story}.title`),
    story: t(`stories.${story}.text`, {
      amount,
      event: code ? describeOrderEvent(code, language) : '',
    }),
    amount,
    remedy(remedy) {
      const sense = senses[story]?.[remedy] ?? remedy;
      return {
        title: t(`remedies.${sense}.title`),
        subtitle: t(`remedies.${sense}.result`, {amount}),
      };
    },
  };
}
