import {type ReactNode, useState} from 'react';
import type {ReportKind} from '../../../models/reports';
import {useWhenSignedIn} from '../../hooks/useWhenSignedIn';
import {ReportSheet} from './ReportSheet';

/** The way to report one thing of a kind, and the sheet to draw. Only a code needs no sign-in. */
export function useReporting(kind: ReportKind): [(subject: string) => void, ReactNode] {
  const whenSignedIn = useWhenSignedIn();
  const [sheet, setSheet] = useState<{subject: string; visible: boolean}>();

  function report(subject: string): unknown {
    const open = (): void => setSheet({subject, visible: true});
    return kind === 'code' ? open() : whenSignedIn(open);
  }

  return [
    report,
    sheet && (
      <ReportSheet
        key={sheet.subject}
        kind={kind}
        {...sheet}
        onClose={() => setSheet({...sheet, visible: false})}
      />
    ),
  ];
}
