import {courseRoute, coursesRoute, progressRoute, saveProgressRoute} from '../../models/courses';
import * as editing from '../../models/operatorCourses';
import {found} from '../../models/refusals';
import {pageOfAll} from '../platform/cursors';
import {findCourse, readCourses, readProgress} from '../records/courses';
import {move, saveCourse, saveLesson} from '../usecases/learn/editCourses';
import {saveProgress} from '../usecases/learn/saveProgress';
import {listCourses, showCourse} from '../usecases/learn/showCourses';
import {serve} from './endpoint';

export const courseEndpoints = [
  serve(coursesRoute, ({context, query}) => listCourses(context, query)),
  serve(courseRoute, ({context, params}) => showCourse(context, params.id)),
  serve(progressRoute, async ({context, caller}) => ({
    lessons: await readProgress(context.database, caller.id),
  })),
  serve(saveProgressRoute, ({context, caller, body}) => saveProgress(context, caller, body)),
  serve(editing.courseSourcesRoute, async ({context, query}) =>
    pageOfAll(await readCourses(context.database), query),
  ),
  serve(editing.courseSourceRoute, async ({context, params}) =>
    found(await findCourse(context.database, params.id)),
  ),
  serve(editing.addCourseRoute, ({context, caller, body}) => saveCourse(context, caller, body)),
  serve(editing.editCourseRoute, ({context, caller, params, body}) =>
    saveCourse(context, caller, body, params.id),
  ),
  serve(editing.moveCourseRoute, ({context, caller, params, body}) =>
    move(context, caller, 'course', params.id, body.direction),
  ),
  serve(editing.addLessonRoute, ({context, caller, params, body}) =>
    saveLesson(context, caller, body, {addTo: params.id}),
  ),
  serve(editing.editLessonRoute, ({context, caller, params, body}) =>
    saveLesson(context, caller, body, params),
  ),
  serve(editing.moveLessonRoute, ({context, caller, params, body}) =>
    move(context, caller, 'lesson', params.id, body.direction),
  ),
];
