import {randomUUID} from 'node:crypto';
import {expect, test} from '@jest/globals';
import {fireEvent, screen} from '@testing-library/react-native';
import {Video} from 'react-native-video';
import * as courses from '../../models/courses';
import {Refusal} from '../../models/refusals';
import {SECOND} from '../../models/time';
import {addUser, createServer, press, renderApp, wait} from './support';
import {page} from './support/tables';

function openSchool() {
  const server = createServer();
  const course: courses.CourseDetail = {
    id: randomUUID(),
    subject: 'goods',
    title: 'Đóng gói',
    summary: 'Bớt hàng vỡ',
    lessons: [
      {id: randomUUID(), title: 'Chọn thùng', body: '# Cỡ thùng\n- Năm lớp', videoUrl: null},
      {id: randomUUID(), title: 'Chèn xốp', body: '', videoUrl: 'https://videos.example/a.mp4'},
    ],
  };
  const progress: Record<string, courses.LessonProgress> = {};
  const all = () => ({lessons: Object.values(progress)});
  server.on(courses.coursesRoute, ({query}) => page([course], query));
  server.on(courses.courseRoute, () => course);
  server.on(courses.progressRoute, all);
  server.on(courses.saveProgressRoute, ({body}) => {
    for (const one of body.lessons) {
      progress[one.lessonId] = courses.mergeProgress(progress[one.lessonId], one);
    }
    return all();
  });
  return {server, course, user: addUser(server), known: () => all().lessons};
}

test('a lesson read offline after a restart reaches the server from any screen, despite a failure', async () => {
  const {server, course, user, known} = openSchool();
  const app = await renderApp(server, {user, link: `learn/${course.id}`});
  await wait(10 * SECOND);
  await app.setOnline(false);
  await app.reopen('learn');
  await press(/Bắt đầu học/);
  expect(await screen.findByRole('heading', {name: 'Cỡ thùng'})).toBeOnTheScreen();
  await press('Xong, sang bài sau');
  expect(screen.getByRole('button', {name: /Cần có mạng để xem video/})).toBeDisabled();

  await app.reopen('home');
  server.fail(courses.saveProgressRoute);
  await app.setOnline(true);
  expect(known()).toEqual([]);
  server.heal(courses.saveProgressRoute);
  await wait(31 * SECOND);
  expect(known()).toMatchObject([{lessonId: course.lessons[0].id, done: true}]);
});

test('a video that fails resumes where it stopped, and its end finishes the lesson', async () => {
  const {server, course, user, known} = openSchool();
  await renderApp(server, {user, link: `learn/${course.id}/${course.lessons[1].id}`});
  const player = () => screen.UNSAFE_getByType(Video);
  await press(/Xem video/);
  fireEvent(player(), 'progress', {currentTime: 65.2});
  fireEvent(player(), 'progress', {currentTime: 67.9});
  fireEvent(player(), 'error');
  expect(await screen.findByText(/Chưa phát được video/)).toBeOnTheScreen();

  await press(/Xem tiếp từ 1:07/);
  expect(player().props.source.startPosition).toBe(67 * SECOND);
  fireEvent(player(), 'end');
  await wait();
  expect(known()).toMatchObject([{done: true, seconds: 0}]);
});

test('a course that was unpublished is no longer shown from the saved copy', async () => {
  const {server, course, user} = openSchool();
  const app = await renderApp(server, {user, link: `learn/${course.id}`});
  await wait(10 * SECOND);
  server.fail(courses.courseRoute, new Refusal('not_found'));
  await app.reopen(`learn/${course.id}`);
  expect(await screen.findByText('Nội dung này không còn mở')).toBeOnTheScreen();
  expect(screen.queryByText('Chọn thùng')).toBeNull();
});
