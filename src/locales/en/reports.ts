import {reportTexts} from '../../../models/reportTexts';
import type {reports as vi} from '../vi/reports';

export const reports: typeof vi = {
  ...reportTexts.en,
  titles: {
    review: 'Report review',
    product: 'Report product',
    post: 'Report post',
    reply: 'Report reply',
    code: 'Report an unknown code',
  },
  consequences: 'Only Tận Xưởng’s staff can read your report.',
  chooseReason: 'Choose a reason',
  takenDown: 'Taken down',
  takenDownFor:
    'Tận Xưởng took this product down, so you cannot publish it again. Reason: {{reason}}',
};
