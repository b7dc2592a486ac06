import type {SheetKindName} from '../../../models/operatorSheets';
import {cashSheet} from '../carrierSheets/cashSheet';
import {statusSheet} from '../carrierSheets/statusSheet';
import {bankStatement} from '../statements/bankStatement';
import type {SheetKind} from './kind';

export const sheetKinds: Record<SheetKindName, SheetKind> = {
  bank: bankStatement,
  parcel_statuses: statusSheet,
  parcel_cash: cashSheet,
};
