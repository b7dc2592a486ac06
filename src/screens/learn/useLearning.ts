import {useEffect} from 'react';
import type {CourseDetail} from '../../../models/courses';
import type {Query} from '../../components/QueryView';
import {
  courseOpened,
  courseWithdrawn,
  type ProgressByLesson,
  progressReceived,
} from '../../features/learningSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useCourseQuery, useProgressQuery} from '../../services/coursesApi';
import {isGone} from '../../utils/refusalOf';

/** What the server knows, together with what was done on this phone. */
export function useProgress(): ProgressByLesson {
  const dispatch = useAppDispatch();
  const {currentData} = useProgressQuery();
  useEffect(() => {
    if (currentData) {
      dispatch(progressReceived(currentData.lessons));
    }
  }, [currentData, dispatch]);
  return useAppSelector(state => state.learning.progress);
}

/** Keeps a copy of the course apart from the cache, which browsing would push it out of. */
export function useCourse(id: string): Query<CourseDetail> & {fulfilledTimeStamp?: number} {
  const dispatch = useAppDispatch();
  const query = useCourseQuery({id});
  const saved = useAppSelector(state => state.learning.courses.find(course => course.id === id));
  const {currentData} = query;
  const gone = isGone(query.error);
  useEffect(() => {
    if (gone) {
      dispatch(courseWithdrawn(id));
    } else if (currentData) {
      dispatch(courseOpened(currentData));
    }
  }, [currentData, dispatch, gone, id]);
  return {...query, currentData: currentData ?? saved};
}
