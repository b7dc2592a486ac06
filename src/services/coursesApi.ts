import {courseRoute, coursesRoute, progressRoute, saveProgressRoute} from '../../models/courses';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {useCoursesInfiniteQuery, useCourseQuery, useProgressQuery, useSaveProgressMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      courses: pagedQuery(build, coursesRoute),
      course: query(build, courseRoute),
      progress: query(build, progressRoute),
      saveProgress: mutation(build, saveProgressRoute),
    }),
  });
