import {useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {z} from 'zod';
import {
  type Plan,
  type PlanChoice,
  planChoiceSchema,
  type TransferOrder,
} from '../../../models/memberships';
import type {Purchase} from '../../device/billing';
import {type ApiForm, useApiForm} from '../../hooks/useApiForm';
import {useCheckPlanChoiceMutation, usePrepareTransferMutation} from '../../services/membershipApi';
import type {Billing} from './useBilling';

/** Where the last attempt stopped. `billed`: the money is taken, and the server has yet to say so. */
type Stop = 'cancelled' | 'repriced' | 'billed';

export interface JoinOptions {
  plans: [Plan, ...Plan[]];
  referralCode: string;
  /** Without it, the form ends in what to transfer. */
  billing?: Billing;
  onJoined: () => void;
}

interface JoinForm {
  form: ApiForm<z.input<typeof planChoiceSchema>, PlanChoice>;
  plan: Plan;
  stop?: Stop;
  transfer?: TransferOrder;
}

export function useJoinForm({plans, referralCode, billing, onJoined}: JoinOptions): JoinForm {
  const [check] = useCheckPlanChoiceMutation();
  const [prepareTransfer, {data: transfer}] = usePrepareTransferMutation();
  const [stop, setStop] = useState<Stop>();
  const paid = useRef<Purchase>(null);
  const planOf = (id: string): Plan => plans.find(plan => plan.id === id) ?? plans[0];

  async function charge({pay}: Billing, choice: PlanChoice): Promise<Purchase | null> {
    setStop(undefined);
    if ((await check(choice).unwrap()).priceVnd !== planOf(choice.plan).priceVnd) {
      setStop('repriced');
      return null;
    }
    const purchase = await pay(choice);
    setStop(purchase ? 'billed' : 'cancelled');
    return purchase;
  }

  // Someone who has paid, in this form or before it, is not charged again.
  async function bill(through: Billing, choice: PlanChoice): Promise<void> {
    if (await through.resume()) {
      return onJoined();
    }
    paid.current ??= await charge(through, choice);
    if (paid.current) {
      await through.redeem(paid.current);
      onJoined();
    }
  }

  const form = useApiForm({
    schema: planChoiceSchema,
    defaultValues: {plan: plans[0].id, referralCode},
    async save(typed) {
      const choice = {...typed, plan: planOf(typed.plan).id};
      await (billing ? bill(billing, choice) : prepareTransfer(choice).unwrap());
    },
  });
  return {form, plan: planOf(useWatch({control: form.control, name: 'plan'})), stop, transfer};
}
