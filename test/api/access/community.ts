import * as community from '../../../models/community';
import * as courses from '../../../models/courses';
import * as editing from '../../../models/operatorCourses';
import * as desk from '../../../models/operatorDesk';
import * as support from '../../../models/supportRequests';
import {
  askedForSupport,
  courseInput,
  joined,
  lessonInput,
  newCourse,
  posted,
  replied,
} from '../../support/community';
import {ownedSample, sample, type Scene} from './scene';

const group = async ({buyer}: Scene) => (await posted(buyer)).groupId;
const course = async ({market}: Scene) => (await newCourse(market)).id;
const lesson = async ({market}: Scene) => (await newCourse(market)).lessons[1];
async function thread({buyer, seller}: Scene) {
  const post = await posted(buyer);
  await replied(seller, post);
  return post.id;
}
const on =
  (idIn: (scene: Scene) => Promise<string>, fields = {}) =>
  async (scene: Scene) => ({id: await idIn(scene), ...fields});

export const courseSamples = [
  sample(courses.coursesRoute),
  sample(courses.courseRoute, on(course)),
  sample(courses.progressRoute),
  sample(courses.saveProgressRoute, async scene => ({
    lessons: [{lessonId: await lesson(scene), done: true, seconds: 0, at: scene.order.createdAt}],
  })),
  sample(editing.courseSourcesRoute),
  sample(editing.courseSourceRoute, on(course)),
  sample(editing.addCourseRoute, () => courseInput),
  sample(editing.editCourseRoute, on(course, courseInput)),
  sample(editing.moveCourseRoute, on(course, {direction: 'up'})),
  sample(editing.addLessonRoute, on(course, lessonInput())),
  sample(editing.editLessonRoute, on(lesson, lessonInput())),
  sample(editing.moveLessonRoute, on(lesson, {direction: 'up'})),
];

export const communitySamples = [
  sample(community.groupsRoute),
  sample(community.groupRoute, on(group)),
  sample(community.joinGroupRoute, on(group, {joined: false})),
  sample(community.postsRoute, on(group)),
  sample(community.writePostRoute, async ({buyer}) => ({
    id: (await joined(buyer)).id,
    body: 'Chào',
  })),
  sample(community.postRoute, on(thread)),
  sample(community.repliesRoute, on(thread)),
  sample(community.writeReplyRoute, on(thread, {body: 'Cảm ơn'})),
  ownedSample(community.deletePostRoute, on(thread)),
  sample(community.blockAuthorRoute, async ({seller}) => ({postId: (await posted(seller)).id})),
  sample(community.blocksRoute),
  ownedSample(community.unblockRoute, async ({buyer, seller}) => {
    await buyer.call(community.blockAuthorRoute, {postId: (await posted(seller)).id});
    return {id: (await buyer.call(community.blocksRoute)).items[0].id};
  }),
  sample(support.supportRequestsRoute, async ({buyer}) => {
    await askedForSupport(buyer);
    return {};
  }),
  sample(support.askForSupportRoute, () => ({kind: 'media', note: 'Cần góp ý về bộ ảnh sản phẩm'})),
  sample(support.receivedRequestsRoute),
  sample(support.answerRequestRoute, async ({buyer}) => ({
    id: (await askedForSupport(buyer)).id,
    answer: 'Đã nhận',
  })),
];

export const deskSamples = [
  sample(desk.todayRoute),
  sample(desk.lookUpRoute, ({order}) => ({q: order.code})),
  sample(desk.userFileRoute, ({seller}) => ({id: seller.id})),
  sample(desk.userOrdersRoute, ({buyer}) => ({id: buyer.id})),
  sample(desk.orderFileRoute, ({order}) => ({id: order.id})),
];
