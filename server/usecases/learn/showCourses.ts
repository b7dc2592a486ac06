import type {Course, CourseDetail} from '../../../models/courses';
import type {CourseSource} from '../../../models/operatorCourses';
import type {Page, PageQuery} from '../../../models/paging';
import {found} from '../../../models/refusals';
import {mapPage, pageOfAll} from '../../platform/cursors';
import {findCourse, readCourses} from '../../records/courses';
import type {Context} from '../context';

/** What learners see of a course, which is nothing until it has a published lesson. */
function published({language}: Context, course: CourseSource): CourseDetail | undefined {
  const lessons = course.lessons
    .filter(lesson => lesson.published)
    .map(({id, title, body, videoUrl}) => ({
      id,
      title: title[language],
      body: body[language],
      videoUrl: videoUrl || null,
    }));
  const {id, subject, title, summary} = course;
  return course.published && lessons.length > 0
    ? {id, subject, title: title[language], summary: summary[language], lessons}
    : undefined;
}

export async function listCourses(context: Context, query: PageQuery): Promise<Page<Course>> {
  const courses = (await readCourses(context.database)).flatMap(
    one => published(context, one) ?? [],
  );
  return mapPage(pageOfAll(courses, query), course => ({
    ...course,
    lessons: course.lessons.map(({id, title, videoUrl}) => ({id, title, videoUrl})),
  }));
}

export async function showCourse(context: Context, id: string): Promise<CourseDetail> {
  return found(published(context, found(await findCourse(context.database, id))));
}
