import type {Course} from '../../../models/courses';
import type {ProgressByLesson} from '../../features/learningSlice';

export interface Standing {
  done: number;
  total: number;
  /** When the learner last moved in it, if ever. */
  lastAt?: string;
  /** The lesson to carry on with. A finished course has none. */
  next?: Course['lessons'][number];
}

export function standingIn({lessons}: Course, progress: ProgressByLesson): Standing {
  const moments = lessons.map(({id}) => progress[id]?.at ?? '');
  const lastAt = [...moments].sort().at(-1) || undefined;
  const unfinished = (some: Course['lessons']): Course['lessons'] =>
    some.filter(({id}) => !progress[id]?.done);
  const left = unfinished(lessons);
  const ahead = unfinished(lessons.slice(lastAt ? moments.lastIndexOf(lastAt) : 0));
  return {
    done: lessons.length - left.length,
    total: lessons.length,
    lastAt,
    next: ahead[0] ?? left[0],
  };
}
