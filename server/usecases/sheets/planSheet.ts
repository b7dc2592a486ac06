import {reportedText} from '../../../models/fields';
import {MINUTE} from '../../../models/time';
import {readMappedRows} from '../../documents/sheets/readMappedRows';
import type {Transaction} from '../../platform/database';
import {WaitingLine} from '../../platform/WaitingLine';
import {
  deleteFindings,
  insertFindings,
  setWarning,
  type SheetRecord,
} from '../../records/sheetUploads';
import type {Context} from '../context';
import {type Plan, problemAt} from './kind';
import {sheetKinds} from './kinds';

const shownSchema = reportedText(300);
const shifted = {
  vi: 'Dòng này có nhiều ô hơn dòng tiêu đề, có thể do một dấu phân cách nằm trong giá trị',
  en: 'This row has more cells than the header, perhaps from a separator inside a value',
};

// A large file is large in memory too, so few are held at a time.
const line = new WaitingLine({name: 'sheets', places: 2, patienceMs: MINUTE, mostWaiting: 20});

export function planSheet(context: Context, sheet: SheetRecord, bytes: Buffer): Promise<Plan> {
  return line.run(async () => {
    const rows = await readMappedRows(bytes, sheet, sheet.mapping.columns);
    const whole = rows.filter(row => !row.shifted);
    const plan = await sheetKinds[sheet.kind].plan(context, whole, sheet.mapping.dateOrder);
    const problems = rows.filter(row => row.shifted).map(row => problemAt(row, shifted));
    const findings = [...plan.findings, ...problems];
    return findings.some(({outcome}) => outcome === 'problem') ? {findings} : {...plan, findings};
  });
}

export function savePlan(tx: Transaction, sheetId: string, {findings, warning}: Plan): void {
  const records = findings.map(finding => ({
    row: finding.row,
    outcome: finding.outcome,
    subject: shownSchema.parse(finding.subject),
    at: finding.at ?? null,
    hasTime: finding.hasTime ?? true,
    amountVnd: finding.amountVnd ?? null,
    detail: shownSchema.parse(finding.detail),
    note: finding.note
      ? {vi: shownSchema.parse(finding.note.vi), en: shownSchema.parse(finding.note.en)}
      : null,
    step: finding.act ? ('due' as const) : ('none' as const),
  }));
  setWarning(tx, sheetId, warning);
  deleteFindings(tx, sheetId);
  insertFindings(tx, sheetId, records);
}
