import type {SheetKindName} from '../../../models/operatorSheets';
import {bankStatement} from '../statements/bankStatement';
import type {SheetKind} from './kind';

export const sheetKinds: Record<SheetKindName, SheetKind> = {
  bank: bankStatement,
};
