import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {courseRoute, coursesRoute, progressRoute, saveProgressRoute} from '../../models/courses';
import {auditLogRoute} from '../../models/operator';
import * as editing from '../../models/operatorCourses';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {courseInput, lessonInput, newCourse} from '../support/community';
import {openMarket} from '../support/market';
import {ago} from '../support/moments';
import {collide, tally, times} from '../support/races';

const market = await openMarket();
const {guest, operator} = market;
const titlesIn = async (id: string) =>
  (await guest.call(courseRoute, {id})).lessons.map(({title}) => title);
const reached = (lessonId: string, seconds: number, age: number, done = false) => ({
  lessons: [{lessonId, done, seconds, at: ago(market, age)}],
});

test('an empty installation has three courses, whole in both languages', async () => {
  const {items} = await guest.call(coursesRoute);
  expect(items.map(({subject, lessons}) => [subject, lessons.length])).toEqual([
    ['live', 4],
    ['marketing', 4],
    ['care', 4],
  ]);
  for (const {id} of items) {
    for (const [language, common] of [
      ['vi', /đ/],
      ['en', / the /],
    ] as const) {
      const {lessons} = await guest.call(courseRoute, {id}, {language});
      expect(lessons.filter(({body}) => body.length < 400 || !common.test(body))).toEqual([]);
    }
  }
});

test('progress survives editing, reordering and unpublishing, and each change is logged', async () => {
  const learner = await market.newcomer();
  const {id, lessons} = await newCourse(market, ['Một', 'Hai', 'Ba']);
  const before = await learner.call(saveProgressRoute, reached(lessons[0], 0, HOUR, true));

  await operator.call(editing.editLessonRoute, {id: lessons[0], ...lessonInput('Mới')});
  await operator.call(editing.moveLessonRoute, {id: lessons[0], direction: 'up'});
  await operator.call(editing.moveLessonRoute, {id: lessons[0], direction: 'down'});
  expect(await titlesIn(id)).toEqual(['Hai', 'Mới', 'Ba']);
  await operator.call(editing.editLessonRoute, {
    id: lessons[0],
    ...lessonInput(),
    published: false,
  });
  expect(await titlesIn(id)).toEqual(['Hai', 'Ba']);

  await operator.call(editing.moveCourseRoute, {id, direction: 'up'});
  expect((await guest.call(coursesRoute)).items.at(-2).id).toBe(id);
  await operator.call(editing.editCourseRoute, {id, ...courseInput, published: false});
  expect(await guest.refusal(courseRoute, {id})).toMatchObject({status: 404});
  expect((await guest.call(coursesRoute)).items.map(one => one.id)).not.toContain(id);

  expect(before.lessons).toMatchObject([{lessonId: lessons[0], done: true}]);
  expect(await learner.call(progressRoute)).toEqual(before);
  expect((await operator.call(auditLogRoute, {limit: 4})).items.map(({action}) => action)).toEqual([
    'course_hidden',
    'course_moved',
    'lesson_hidden',
    'lesson_moved',
  ]);
});

test('a course without a published lesson is not shown', async () => {
  const {id} = await newCourse(market, []);
  expect(await guest.refusal(courseRoute, {id})).toMatchObject({status: 404});
});

test('two phones at once: done stays done, and the later position wins', async () => {
  const learner = await market.newcomer();
  const [lesson] = (await newCourse(market)).lessons;
  await collide(market, 'lesson_progress', [
    () => learner.call(saveProgressRoute, reached(lesson, 40, MINUTE)),
    () => learner.call(saveProgressRoute, reached(lesson, 90, HOUR, true)),
  ]);
  expect((await learner.call(progressRoute)).lessons).toMatchObject([{done: true, seconds: 40}]);
});

test('neither a fast clock nor an unknown lesson holds up later progress', async () => {
  const learner = await market.newcomer();
  const [lesson] = (await newCourse(market)).lessons;
  await learner.call(saveProgressRoute, reached(lesson, 10, -DAY));
  const lessons = [randomUUID(), lesson].flatMap(id => reached(id, 20, 0).lessons);
  expect((await learner.call(saveProgressRoute, {lessons})).lessons).toMatchObject([
    {lessonId: lesson, seconds: 20},
  ]);
});

test.for([
  ['videoUrl', {videoUrl: 'http://videos.example/a.mp4'}],
  ['videoUrl', {videoUrl: 'a.mp4'}],
  ['body.en', {body: {vi: 'Có chữ', en: ''}}],
  ['body.vi', {body: {vi: 'a'.repeat(6001), en: 'a'}}],
  ['title.en', {title: {vi: 'Tên', en: ' '}}],
])('a lesson with a bad %s is refused (%#)', async ([field, change]) => {
  const {id} = await newCourse(market, []);
  const {fields} = await operator.refusal(editing.addLessonRoute, {
    id,
    ...lessonInput(),
    ...change,
  });
  expect(Object.keys(fields)).toEqual([field]);
});

test('a video needs no text, and a course stops at thirty lessons', async () => {
  const {id} = await newCourse(market, []);
  const video = {
    id,
    ...lessonInput(),
    body: {vi: '', en: ''},
    videoUrl: 'https://videos.example/a.mp4',
  };
  expect(tally(await times(31, () => operator.send(editing.addLessonRoute, video)))).toEqual({
    ok: 30,
    too_many_lessons: 1,
  });
  expect((await guest.call(courseRoute, {id})).lessons[0].videoUrl).toBe(video.videoUrl);
});

test("the demo's video is served in ranges, as phones ask for it", async () => {
  const reply = await fetch(`${market.url}/dev/videos/stream-corner.mp4`, {
    headers: {range: 'bytes=4-7'},
  });
  expect([reply.status, reply.headers.get('content-type'), await reply.text()]).toEqual([
    206,
    'video/mp4',
    'ftyp',
  ]);
});
