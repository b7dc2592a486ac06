import * as editing from '../../../models/operatorCourses';
import {api} from '../../../src/services';
import {mutation, pagedQuery, query} from '../../../src/services/endpoints';

export const {
  useCourseSourcesInfiniteQuery,
  useCourseSourceQuery,
  useAddCourseMutation,
  useEditCourseMutation,
  useMoveCourseMutation,
  useAddLessonMutation,
  useEditLessonMutation,
  useMoveLessonMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    courseSources: pagedQuery(build, editing.courseSourcesRoute, {providesTags: ['Course']}),
    // A form must not start from an old copy.
    courseSource: query(build, editing.courseSourceRoute, {keepUnusedDataFor: 0}),
    addCourse: mutation(build, editing.addCourseRoute, {invalidatesTags: ['Course']}),
    editCourse: mutation(build, editing.editCourseRoute, {invalidatesTags: ['Course']}),
    moveCourse: mutation(build, editing.moveCourseRoute, {invalidatesTags: ['Course']}),
    addLesson: mutation(build, editing.addLessonRoute, {invalidatesTags: ['Course']}),
    editLesson: mutation(build, editing.editLessonRoute, {invalidatesTags: ['Course']}),
    moveLesson: mutation(build, editing.moveLessonRoute, {invalidatesTags: ['Course']}),
  }),
});
