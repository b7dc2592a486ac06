import type {ReactElement} from 'react';
import type {Course, CourseSubject} from '../../../../models/courses';
import {type IconName, IconTile, Stack, Text} from '../../../components';
import type {Accent} from '../../../utils/theme';

export const subjectLooks: Record<CourseSubject, {name: IconName; tone: Accent}> = {
  live: {name: 'video-outline', tone: 'danger'},
  marketing: {name: 'bullhorn-outline', tone: 'primary'},
  care: {name: 'hand-heart-outline', tone: 'success'},
  goods: {name: 'package-variant-closed', tone: 'gold'},
  money: {name: 'finance', tone: 'success'},
  startup: {name: 'rocket-launch-outline', tone: 'primary'},
};

/** Heads a course or a group. */
export function SubjectHeading({
  subject,
  title,
  summary,
}: Pick<Course, 'subject' | 'title' | 'summary'>): ReactElement {
  return (
    <Stack row align="flex-start">
      <IconTile {...subjectLooks[subject]} size={52} />
      <Stack fill gap={2}>
        <Text variant="price" weight={800}>
          {title}
        </Text>
        <Text variant="chip" weight={400} tone="muted">
          {summary}
        </Text>
      </Stack>
    </Stack>
  );
}
