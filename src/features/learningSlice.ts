import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {type CourseDetail, type LessonProgress, mergeProgress} from '../../models/courses';
import {signedOut} from './sessionSlice';

// Room for the longest course there can be, inside the 2 MB that Android can read back.
const MOST_SAVED_CHARACTERS = 250_000;

export type ProgressByLesson = Record<string, LessonProgress>;

interface Learning {
  /** Kept for reading offline, the last opened first. */
  courses: CourseDetail[];
  progress: ProgressByLesson;
  /** The part of it that the server has not confirmed. */
  unsent: ProgressByLesson;
}

const initialState: Learning = {courses: [], progress: {}, unsent: {}};

export const learningSlice = createSlice({
  name: 'learning',
  initialState,
  reducers: {
    courseOpened(state, {payload: course}: PayloadAction<CourseDetail>) {
      let room = MOST_SAVED_CHARACTERS;
      state.courses = [course, ...state.courses.filter(({id}) => id !== course.id)].filter(
        one => (room -= JSON.stringify(one).length) >= 0,
      );
    },
    courseWithdrawn(state, {payload: id}: PayloadAction<string>) {
      state.courses = state.courses.filter(course => course.id !== id);
    },
    progressMade({progress, unsent}, {payload: news}: PayloadAction<LessonProgress>) {
      const id = news.lessonId;
      progress[id] = unsent[id] = {...news, done: news.done || !!progress[id]?.done};
    },
    progressSent({unsent}, {payload: sent}: PayloadAction<LessonProgress[]>) {
      for (const one of sent.filter(same => shallowEqual(same, unsent[same.lessonId]))) {
        delete unsent[one.lessonId];
      }
    },
    progressReceived({progress}, {payload: lessons}: PayloadAction<LessonProgress[]>) {
      for (const one of lessons) {
        progress[one.lessonId] = mergeProgress(progress[one.lessonId], one);
      }
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {courseOpened, courseWithdrawn, progressMade, progressSent, progressReceived} =
  learningSlice.actions;
