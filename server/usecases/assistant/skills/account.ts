import {formatVnd} from '../../../../models/money';
import {isMember} from '../../../../models/pricing';
import {COMMISSION_PERCENT, COMMISSION_WAIT_DAYS} from '../../../../models/referrals';
import {formatDate} from '../../../../models/time';
import {readCommissionTotals} from '../../../records/commissions';
import {areReferralsOn, readMembershipSettings} from '../../../records/membershipPlans';
import {readMemberSavings} from '../../../records/membershipViews';
import {findStoreOf, type StoreRow} from '../../../records/stores';
import {type Asker, sentences, type Skill} from '../skill';
import {suggest} from '../suggestions';

async function sayOwnCard({context, user, t}: Asker): Promise<string> {
  if (!user.memberUntil) {
    return t('Bạn chưa có thẻ.', 'You are not a member yet.');
  }
  const last = formatDate(user.memberUntil);
  if (!isMember(user, context.clock.now())) {
    return t(`Thẻ của bạn đã hết hạn ngày ${last}.`, `Yours ended on ${last}.`);
  }
  const saved = formatVnd(await readMemberSavings(context.database, user.id));
  return t(
    `Thẻ của bạn dùng được đến hết ngày ${last} và đã giúp bạn tiết kiệm ${saved}.`,
    `Yours runs through ${last} and has saved you ${saved}.`,
  );
}

export const membership: Skill = {
  purpose: "What membership gives and costs, and the user's own last day",
  takes: [],
  async answer(asker) {
    const {context, t} = asker;
    const {plans, referralsOn} = await readMembershipSettings(context.database);
    const prices = plans
      .filter(plan => plan.onSale)
      .map(
        ({years, priceVnd}) =>
          `${formatVnd(priceVnd)} ${t(`cho ${years} năm`, `for ${years} year${years > 1 ? 's' : ''}`)}`,
      )
      .join(', ');
    return {
      text: sentences(
        t(
          'Thẻ thành viên cho bạn giá thấp hơn ở những sản phẩm có giá thành viên, và không tự gia hạn.',
          'Membership gives you the lower member price wherever a product has one, and never renews by itself.',
        ),
        await sayOwnCard(asker),
        prices
          ? t(
              `Giá thẻ là ${prices}, trong mục Thành viên.`,
              `It costs ${prices}, under Membership.`,
            )
          : t('Hiện không có gói nào đang bán.', 'No plan is on sale now.'),
      ),
      suggestions: [referralsOn ? suggest.referral : suggest.bestSellers],
    };
  },
};

export const referral: Skill = {
  purpose: "The user's referral code, its terms and what it has earned",
  takes: [],
  async answer({context: {database, clock}, user, t}) {
    const [isOn, {pending, payable, paid}] = await Promise.all([
      areReferralsOn(database),
      readCommissionTotals(database, clock.now(), user.id),
    ]);
    const [coming, sent] = [pending.amountVnd + payable.amountVnd, paid.amountVnd].map(formatVnd);
    return {
      text: sentences(
        isOn
          ? t(
              `Mã giới thiệu của bạn là ${user.referralCode}. Khi người khác mua thẻ thành viên bằng mã này, bạn nhận ${COMMISSION_PERCENT}% giá thẻ sau ${COMMISSION_WAIT_DAYS} ngày, vào tài khoản ngân hàng. Bạn không cần có thẻ.`,
              `Your referral code is ${user.referralCode}. When someone else buys a membership with it, you get ${COMMISSION_PERCENT}% of the price after ${COMMISSION_WAIT_DAYS} days, in your bank account. You need not be a member.`,
            )
          : t('Chương trình giới thiệu đang tạm dừng.', 'Referrals are paused.'),
        pending.count + payable.count + paid.count > 0 &&
          t(
            `Bạn đã nhận ${sent} hoa hồng và còn ${coming} đang chờ.`,
            `You have been paid ${sent}, with ${coming} to come.`,
          ),
      ),
      suggestions: [suggest.membership],
    };
  },
};

function sayOwnStore({t}: Asker, {name, status, statusReason}: StoreRow): string {
  const standings = {
    pending: t(
      'đang chờ duyệt. Trong lúc chờ, bạn có thể lưu nháp sản phẩm',
      'is waiting for approval. Meanwhile you can save drafts',
    ),
    approved: t(
      'đã được duyệt. Bạn chuyển sang chế độ Bán hàng để đăng sản phẩm',
      'is approved. Switch to Selling to list products',
    ),
    suspended: t(
      `hiện không được bán, vì: ${statusReason}`,
      `may not sell, because: ${statusReason}`,
    ),
  };
  return `${t('Gian hàng', 'Your store')} ${name} ${standings[status]}.`;
}

export const openStore: Skill = {
  purpose: "How to open a store, its fees and payouts, and how the user's own store stands",
  takes: [],
  async answer(asker) {
    const {context, user, t} = asker;
    const store = await findStoreOf(context.database, user.id);
    return {
      text: sentences(
        store
          ? sayOwnStore(asker, store)
          : t(
              'Trong mục Tôi, bạn chọn Bán hàng cùng Tận Xưởng rồi điền tên xưởng, địa chỉ lấy hàng và mã số thuế, hoặc số định danh nếu là hộ kinh doanh. Gian hàng bán được sau khi duyệt.',
              "Under Profile, choose Sell on Tận Xưởng and give your factory's name, a pickup address and a tax code, or a personal number for a household workshop. You can sell once it is approved.",
            ),
        t(
          'Không có phí sàn hay hoa hồng. Tiền của mỗi đơn được chuyển cho bạn sau khi hết hạn đổi trả.',
          "There is no fee or commission. An order's money is sent to you after its return window ends.",
        ),
      ),
      offerHandoff: store?.status === 'suspended',
    };
  },
};
