import type {LiveComment} from '../../../models/liveComments';

const MOST_COMMENTS = 100;
const MOST_QUESTIONS = 50;

/** The newest comments first. Questions that wait for the seller outlast the chatter around them. */
export function keptComments(comments: LiveComment[]): LiveComment[] {
  const all = [...new Map(comments.map(comment => [comment.id, comment])).values()].sort((a, b) =>
    a.id < b.id ? 1 : -1,
  );
  const olderQuestions = all.slice(MOST_COMMENTS).filter(comment => comment.needsSeller);
  return [...all.slice(0, MOST_COMMENTS), ...olderQuestions.slice(0, MOST_QUESTIONS)];
}
