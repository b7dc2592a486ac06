import * as community from '../../models/community';
import {addCourseRoute, addLessonRoute, type LessonInput} from '../../models/operatorCourses';
import {askForSupportRoute} from '../../models/supportRequests';
import type {Person} from './Client';
import type {Market} from './market';

export async function joined(person: Person) {
  const [{id}] = (await person.call(community.groupsRoute)).items;
  return person.call(community.joinGroupRoute, {id, joined: true});
}

export async function posted(person: Person, body = 'Mua thùng ở đâu?') {
  return person.call(community.writePostRoute, {id: (await joined(person)).id, body});
}

export async function replied(person: Person, {id}: {id: string}, body = 'Ở chợ đầu mối') {
  await joined(person);
  return person.call(community.writeReplyRoute, {id, body});
}

export function askedForSupport(person: Person, note = 'Xưởng cần vay 180 triệu mua lò gas') {
  return person.call(askForSupportRoute, {kind: 'finance', note});
}

const inBoth = (words: string) => ({vi: words, en: `${words} (en)`});

export const courseInput = {
  subject: 'goods' as const,
  title: inBoth('Đóng gói'),
  summary: inBoth('Bớt hàng vỡ'),
  published: true,
};

export function lessonInput(title = 'Chọn thùng'): LessonInput {
  return {title: inBoth(title), body: inBoth('Dùng thùng năm lớp'), videoUrl: '', published: true};
}

export async function newCourse({operator}: Market, titles = ['Một', 'Hai']) {
  const {id} = await operator.call(addCourseRoute, courseInput);
  const lessons: string[] = [];
  for (const title of titles) {
    lessons.push((await operator.call(addLessonRoute, {id, ...lessonInput(title)})).id);
  }
  return {id, lessons};
}
