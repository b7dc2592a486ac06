import {type ReactElement, useState} from 'react';
import {PictureViewer} from '../product/components/PictureViewer';
import {useReporting} from '../reports/useReporting';
import type {ReviewCardProps} from './components/ReviewCard';

type Actions = Required<Pick<ReviewCardProps, 'onOpenPhoto' | 'onReport'>>;

/** What review cards open. A list recycles its cards, so the screen draws these overlays. */
export function useReviewActions(): [Actions, ReactElement] {
  const [viewing, setViewing] = useState<{images: string[]; first: number}>();
  const [report, reportSheet] = useReporting('review');
  return [
    {
      onOpenPhoto: ({photos}, url) => setViewing({images: photos, first: photos.indexOf(url)}),
      onReport: ({id}) => report(id),
    },
    <>
      {viewing && <PictureViewer {...viewing} onClose={() => setViewing(undefined)} />}
      {reportSheet}
    </>,
  ];
}
