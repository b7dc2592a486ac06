import type {LessonProgress} from '../../models/courses';
import type {Wording} from '../../models/language';
import type {CourseInput, CourseSource, Direction, LessonInput} from '../../models/operatorCourses';
import {empty, type Queries, raw, sql, type Transaction} from '../platform/database';

export type CoursePart = 'course' | 'lesson';

const sources = sql`
  SELECT id, subject, title, summary, published, array_to_json(ARRAY(
    SELECT json_build_object('id', l.id, 'title', l.title, 'body', l.body,
      'videoUrl', l.video_url, 'published', l.published)
    FROM lessons l WHERE l.course_id = c.id ORDER BY l.position)) AS lessons
  FROM courses c`;

export function readCourses(db: Queries): Promise<CourseSource[]> {
  return db.rows(sql`${sources} ORDER BY position`);
}

export function findCourse(db: Queries, id: string): Promise<CourseSource | undefined> {
  return db.row(sql`${sources} WHERE id = ${id}`);
}

export function findCourseOfLesson(db: Queries, id: string): Promise<CourseSource | undefined> {
  return db.row(sql`${sources} WHERE id = (SELECT course_id FROM lessons WHERE id = ${id})`);
}

export function upsertCourse(
  tx: Transaction,
  id: string,
  {subject, title, summary, published}: CourseInput,
): void {
  const values = sql`${subject}, ${title}, ${summary}, ${published}`;
  tx.send(sql`
    INSERT INTO courses (id, subject, title, summary, published) VALUES (${id}, ${values})
    ON CONFLICT (id) DO UPDATE SET (subject, title, summary, published) = (${values})`);
}

export function upsertLesson(
  tx: Transaction,
  courseId: string,
  id: string,
  {title, body, videoUrl, published}: LessonInput,
): void {
  const values = sql`${title}, ${body}, ${videoUrl}, ${published}`;
  tx.send(sql`
    INSERT INTO lessons (id, course_id, title, body, video_url, published)
    VALUES (${id}, ${courseId}, ${values})
    ON CONFLICT (id) DO UPDATE SET (title, body, video_url, published) = (${values})`);
}

/** Swaps it with its neighbour, if it has one on that side. Gives nothing if it does not exist. */
export function swapPositions(
  tx: Transaction,
  part: CoursePart,
  id: string,
  direction: Direction,
): Promise<{title: Wording} | undefined> {
  const table = raw(`${part}s`);
  return tx.row(sql`
    WITH moved AS (SELECT * FROM ${table} WHERE id = ${id}), pair AS (
      SELECT n.id, n.position + m.position AS positions FROM ${table} n, moved m
      WHERE sign(n.position - m.position) = ${direction === 'up' ? -1 : 1}
        ${part === 'lesson' ? sql`AND n.course_id = m.course_id` : empty}
      ORDER BY abs(n.position - m.position) LIMIT 1
    ), swapped AS (
      UPDATE ${table} t SET position = positions - t.position FROM pair WHERE t.id IN (pair.id, ${id}))
    SELECT title FROM moved`);
}

export function readProgress(db: Queries, userId: string): Promise<LessonProgress[]> {
  return db.rows(sql`
    SELECT lesson_id, done, seconds, at FROM lesson_progress WHERE user_id = ${userId} ORDER BY at`);
}

/** A lesson that does not exist is passed over, so that it cannot hold up the others. */
export function upsertProgress(
  tx: Transaction,
  userId: string,
  {lessonId, done, seconds, at}: LessonProgress,
): void {
  tx.send(sql`
    INSERT INTO lesson_progress (user_id, lesson_id, done, seconds, at)
    SELECT ${userId}, id, ${done}, ${seconds}, ${new Date(at)} FROM lessons WHERE id = ${lessonId}
    ON CONFLICT (user_id, lesson_id)
    DO UPDATE SET done = excluded.done, seconds = excluded.seconds, at = excluded.at`);
}
