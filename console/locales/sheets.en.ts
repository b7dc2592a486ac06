import type {sheets as vi} from './sheets.vi';

export const sheets: typeof vi = {
  recent: 'Recent files',
  unnamed: 'Uploaded file',
  empty: 'No files yet',
  emptyHint: 'Uploaded files stay here for {{days}} days, with what each row did.',
  status: {
    unmapped: 'Needs mapping',
    previewed: 'Not applied',
    applying: 'Applying',
    applied: 'Applied',
  },
  mapping: {
    title: 'Which column is which?',
    hint: 'Check them against the sample values. A later file with the same headings skips this step.',
    none: 'Not in this file',
    dateOrder: 'Date order',
    dateOrderHint: 'Used when a file has only dates like 01/02, which can be read both ways.',
    dayFirst: 'Day/month/year',
    monthFirst: 'Month/day/year',
    keep: 'Keep as it was',
    preview: 'Preview',
  },
  preview: 'Preview',
  result: 'Result',
  row: 'Row {{row}}',
  rows_one: '{{rows}} row',
  rows_other: '{{rows}} rows',
  noRows: 'No rows',
  noRowsHint: 'The chosen columns hold nothing below the header.',
  nothingChanged: 'Nothing changes until you apply it.',
  remap: 'Map columns',
  apply: 'Apply',
  question_one: 'Apply {{rows}} new row?',
  question_other: 'Apply {{rows}} new rows?',
  consequences:
    'Orders and the books will follow this file, and that cannot be undone. What is already recorded is not counted again.',
  problemsLeftOut:
    'Rows with a problem are left out. You can fix them and upload the whole file again.',
  applying: 'Applying, with {{rows}} rows to go. You can leave this page.',
};
