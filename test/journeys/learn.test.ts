import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {seedVideoLesson} from '../../dev/demo/seedVideoLesson';
import {coursesRoute, progressRoute} from '../../models/courses';
import {openMarketInBrowser, screenshot} from '../support/browser';
import {press, sees} from '../support/gestures';

const market = await openMarketInBrowser();
await seedVideoLesson(() => market.server.context);
const timeOf = (page: Page) => page.locator('video').evaluate(video => video.currentTime);

test('a video plays and resumes on another phone, and a text lesson is read offline', async () => {
  const learner = await market.newcomer();
  const progress = async () => (await learner.call(progressRoute)).lessons;
  const first = await market.openApp('home', {as: learner});
  await press(first, 'Mở menu');
  await press(first, 'Học bán hàng');
  await sees(first, '0/5 bài');
  await screenshot(first, 'learn');
  await press(first, /0\/5 bài/);
  await press(first, 'Bắt đầu học');
  await press(first, 'Xem video');
  await expect.poll(() => timeOf(first)).toBeGreaterThan(1);
  await first.locator('video').evaluate(video => {
    video.pause();
    video.currentTime = 20;
    return new Promise(sought => video.addEventListener('seeked', () => sought(true)));
  });
  await screenshot(first, 'learn video');
  await press(first, 'Quay lại');
  await expect.poll(progress).toMatchObject([{seconds: 20, done: false}]);

  const page = await market.openApp('learn', {
    as: learner,
    width: 320,
    theme: 'light',
    language: 'en',
  });
  await press(page, /^Continue/);
  await sees(page, 'Resume from 0:20');
  await screenshot(page, 'learn resume');
  await press(page, 'Resume from 0:20');
  await page.getByText('Done', {exact: true}).waitFor();
  expect(
    await page.locator('video').evaluate(({played}) => played.start(played.length - 1)),
  ).toBeGreaterThan(19);

  await page.context().setOffline(true);
  await sees(page, 'You are offline');
  await press(page, 'Done, next lesson');
  await sees(page, 'Buy in this order');
  await screenshot(page, 'learn text offline');
  await press(page, 'Done, next lesson');
  await press(page, 'Back');
  await press(page, /2 of 5 lessons/);
  await sees(page, 'The text is saved on this phone');
  await screenshot(page, 'learn course');
  await page.context().setOffline(false);
  await expect.poll(progress).toMatchObject([{done: true}, {done: true}]);
});

test('an operator writes a course, and its markup reaches learners as text', async () => {
  const markup = '<img src=x> <b>đậm</b> &amp;';
  const desk = await market.openConsole('#/courses', {as: market.operator});
  const fill = async (fields: Record<string, string>) => {
    for (const [label, text] of Object.entries(fields)) {
      await desk.getByLabel(label).fill(text);
    }
  };
  await press(desk, 'Thêm khóa học');
  await fill({
    'Tên tiếng Việt': 'Kho hàng',
    'Tên tiếng Anh': 'Stock',
    'Giới thiệu tiếng Việt': 'Xếp kho',
    'Giới thiệu tiếng Anh': 'Shelving',
  });
  await screenshot(desk, 'console course form');
  await press(desk, 'Lưu');
  await press(desk, 'Đưa Kho hàng lên');
  const course = desk.getByRole('article', {name: 'Kho hàng'});
  await expect.poll(() => course.getByLabel('Đưa Kho hàng xuống').isEnabled()).toBe(true);
  await screenshot(desk, 'console courses');
  await press(course, 'Thêm bài');
  await fill({
    'Tên tiếng Việt': 'Kệ',
    'Tên tiếng Anh': 'Shelves',
    'Nội dung tiếng Việt': `# Mẫu\n> ${markup}`,
    'Nội dung tiếng Anh': 'Label them',
    'Địa chỉ video': 'video.mp4',
  });
  await desk.reload();
  await desk.getByText(markup, {exact: true}).waitFor();
  await press(desk, 'Lưu');
  await sees(desk, 'bắt đầu bằng https://');
  await screenshot(desk, 'console lesson form');
  await fill({'Địa chỉ video': ''});
  await press(desk, 'Lưu');
  await sees(desk, 'Đã lưu');

  const {id, lessons} = (await market.guest.call(coursesRoute)).items.at(-2);
  const page = await market.openApp(`learn/${id}/${lessons[0].id}`, {as: market.operator});
  await sees(page, markup);

  await press(desk, 'Sửa Kệ');
  await press(desk, /Hiện trong ứng dụng/, 'switch');
  await press(desk, 'Lưu');
  await sees(course, 'Đang ẩn');
  await page.reload();
  await sees(page, 'Nội dung này không còn mở');
});
