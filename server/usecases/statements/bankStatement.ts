import {readMembershipMemo} from '../../../models/operatorMemberships';
import {formatDate, HOUR, later, vietnamDay} from '../../../models/time';
import {
  type CheckoutStanding,
  readAwaitedTransfers,
  readCheckoutStandings,
  readOpening,
} from '../../records/statementViews';
import type {Context} from '../context';
import {type Finding, type SheetKind, worded} from '../sheets/kind';
import {type StatementField, statementFields} from './columns';
import {foresee} from './foresee';
import {type Credit, matchCredits, takeCredit} from './matchStatement';
import {readStatement, type StatementLine} from './readStatement';
import {type WaitingOrders, waitingOrders} from './waitingOrders';

// prettier-ignore
const outcomes = {
  paid: {title: {vi: 'Thanh toán đủ', en: 'Pays an order'}, tone: 'success'},
  excess: {title: {vi: 'Chuyển thừa', en: 'Too much'}, tone: 'gold'},
  short: {title: {vi: 'Chuyển thiếu', en: 'Too little'}, tone: 'gold'},
  refunded: {title: {vi: 'Phải hoàn lại', en: 'To be refunded'}, tone: 'gold'},
  membership: {title: {vi: 'Mua thẻ thành viên', en: 'For a membership'}, tone: 'primary'},
  unmatched: {title: {vi: 'Chưa rõ đơn', en: 'Names no order'}, tone: 'gold'},
  counted: {title: {vi: 'Đã ghi nhận trước đó', en: 'Already counted'}, tone: 'text'},
  earlier: {title: {vi: 'Trước khi mở sàn, bỏ qua', en: 'Before the market opened, ignored'}, tone: 'text'},
  outgoing: {title: {vi: 'Tiền ra, bỏ qua', en: 'Money out, ignored'}, tone: 'text'},
} as const;
type Outcome = keyof typeof outcomes;

// prettier-ignore
const notes = {
  repeat: {vi: 'Trùng hoàn toàn với dòng {row}, kể cả số giao dịch', en: 'The same as row {row}, its transaction number included'},
  tooEarly: {vi: 'Mã {reference} tới ngày {day} mới được cấp. Hãy kiểm tra cách ghi ngày', en: '{reference} was not issued until {day}. Check the date order'},
  several: {vi: 'Nội dung ghi mã của nhiều đơn. Hãy xử lý ở trang Vụ việc', en: 'Its memo names several orders. Resolve it under Cases'},
  unmatched: {vi: 'Hãy xử lý ở trang Vụ việc', en: 'Resolve it under Cases'},
  alike: {vi: 'Đúng số tiền của đơn đang chờ {codes}. Đơn sẽ chờ tiếp để bạn ghép ở trang Vụ việc', en: 'The amount that {codes} is waiting for. The order goes on waiting, so that you can match it under Cases'},
  membership: {vi: 'Nếu chưa ghi nhận thẻ, hãy ghi nhận ở trang Thành viên', en: 'Record it under Members, unless that is done'},
};

function about({row, at, hasTime, amount, memo}: StatementLine): Omit<Finding<never>, 'outcome'> {
  return {row, at, hasTime, amountVnd: Math.abs(amount), detail: memo};
}

/** Two downloads pasted into one file repeat a transfer's number. Rows with none may be twins. */
function repeatsIn(lines: StatementLine[]): Map<StatementLine, number> {
  const firstRows = new Map<string, number>();
  const repeats = new Map<StatementLine, number>();
  for (const line of lines.filter(({number}) => number !== '')) {
    const key = [line.number, line.at, line.amount, line.memo].join('\n');
    const first = firstRows.get(key);
    if (first === undefined) {
      firstRows.set(key, line.row);
    } else {
      repeats.set(line, first);
    }
  }
  return repeats;
}

function judge(
  context: Context,
  credit: Credit,
  standing: CheckoutStanding | undefined,
  openingDay: string,
  waiting: WaitingOrders,
): Finding<Outcome> {
  const {payment, pairing, sighting} = credit;
  const basics = {...about(credit), subject: standing?.codes};
  const act = async (): Promise<Outcome | void> =>
    (await takeCredit(context, credit)) ? undefined : 'counted';
  if (pairing.isCounted(sighting)) {
    return {...basics, outcome: 'counted'};
  }
  if (payment && credit.day < vietnamDay(later(payment.createdAt, -HOUR))) {
    const values = {reference: payment.reference, day: formatDate(payment.createdAt)};
    return {...basics, outcome: 'problem', note: worded(notes.tooEarly, values)};
  }
  if (standing) {
    return {...basics, ...foresee(standing, credit.amount, credit.paidAt), act};
  }
  if (credit.day < openingDay) {
    return {...basics, outcome: 'earlier'};
  }
  if (readMembershipMemo(credit.memo)) {
    return {...basics, outcome: 'membership', note: notes.membership, act};
  }
  const codes = waiting.holdFor(credit).slice(0, 5).join(' / ');
  const unnamed = codes ? worded(notes.alike, {codes}) : notes.unmatched;
  return {
    ...basics,
    outcome: 'unmatched',
    note: credit.namesSeveral ? notes.several : unnamed,
    act,
  };
}

export const bankStatement: SheetKind<StatementField, Outcome> = {
  fields: statementFields,
  required: [['date'], ['memo'], ['credit', 'amount']],
  outcomes,
  async plan(context, rows, dateOrder) {
    const {database} = context;
    const now = context.clock.now();
    const {lines, problems} = readStatement(rows, dateOrder, now);
    const incoming = lines.filter(({amount}) => amount > 0);
    const repeats = repeatsIn(incoming);
    const credits = await matchCredits(
      database,
      incoming.filter(line => !repeats.has(line)),
    );
    const checkoutIds = credits.flatMap(({payment}) => payment?.checkoutId ?? []);
    const [standings, opening, awaited] = await Promise.all([
      readCheckoutStandings(database, checkoutIds),
      readOpening(database),
      readAwaitedTransfers(database, now),
    ]);
    const standingOf = new Map(standings.map(standing => [standing.id, standing]));
    const openingDay = vietnamDay(opening);
    const waiting = waitingOrders(awaited, now);

    const findings: Finding<Outcome>[] = [
      ...problems,
      ...credits.map(credit =>
        judge(
          context,
          credit,
          standingOf.get(credit.payment?.checkoutId ?? ''),
          openingDay,
          waiting,
        ),
      ),
      ...[...repeats].map(([line, row]) => ({
        ...about(line),
        outcome: 'counted' as const,
        note: worded(notes.repeat, {row}),
      })),
      ...lines
        .filter(({amount}) => amount < 0)
        .map(line => ({...about(line), outcome: 'outgoing' as const})),
    ];
    return {findings, ...waiting.close(lines, standingOf)};
  },
};
