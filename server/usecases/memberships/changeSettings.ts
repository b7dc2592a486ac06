import type {User} from '../../../models/accounts';
import {say} from '../../../models/language';
import {formatVnd} from '../../../models/money';
import type {MembershipSettings, PlanInput} from '../../../models/operatorMemberships';
import {audit} from '../../records/auditLog';
import {readMembershipSettings, setReferralsOn, writePlan} from '../../records/membershipPlans';
import type {Context} from '../context';

const planName = {vi: 'Gói {years} năm · {price}', en: '{years}-year plan · {price}'};
const referrals = {vi: 'Hoa hồng giới thiệu', en: 'Referral commissions'};

export function savePlan(
  context: Context,
  operator: User,
  plan: PlanInput,
): Promise<MembershipSettings> {
  return context.transaction(tx => {
    writePlan(tx, plan);
    audit(tx, operator, {
      action: plan.onSale ? 'plan_offered' : 'plan_withdrawn',
      subjectId: null,
      subject: say(planName, context.language, {
        years: plan.years,
        price: formatVnd(plan.priceVnd),
      }),
      note: '',
    });
    return readMembershipSettings(tx);
  });
}

export function switchReferrals(
  context: Context,
  operator: User,
  on: boolean,
): Promise<MembershipSettings> {
  return context.transaction(tx => {
    setReferralsOn(tx, on);
    audit(tx, operator, {
      action: on ? 'referrals_on' : 'referrals_off',
      subjectId: null,
      subject: say(referrals, context.language),
      note: '',
    });
    return readMembershipSettings(tx);
  });
}
