import {z} from 'zod';
import {courseSubjects} from './courses';
import {doneSchema, idSchema, lineOfText, paragraphs} from './fields';
import type {Language} from './language';
import {pageOf, pageQuerySchema} from './paging';
import {reporting} from './problems';
import {route} from './route';

export const MOST_LESSONS = 30;
const LONGEST_LESSON = 6000;

function inBothLanguages(text: z.ZodString): z.ZodObject<Record<Language, z.ZodString>> {
  return z.object({vi: text, en: text});
}

const courseInputSchema = z.object({
  subject: z.enum(courseSubjects),
  title: inBothLanguages(lineOfText(1, 100)),
  summary: inBothLanguages(lineOfText(1, 200)),
  published: z.boolean(),
});
export type CourseInput = z.output<typeof courseInputSchema>;

const httpsSchema = z.url().startsWith('https://');

const lessonFieldsSchema = z.object({
  title: inBothLanguages(lineOfText(1, 100)),
  body: inBothLanguages(paragraphs(0, LONGEST_LESSON)),
  /** Empty for a text lesson. */
  videoUrl: lineOfText(0, 1000),
  published: z.boolean(),
});
export type LessonInput = z.output<typeof lessonFieldsSchema>;

/** A lesson needs its text in both languages, or a video. A new video's address must be https. */
export function lessonReplacing(before?: LessonInput): typeof lessonFieldsSchema {
  return lessonFieldsSchema
    .refine(
      ({videoUrl}) =>
        !videoUrl || videoUrl === before?.videoUrl || httpsSchema.safeParse(videoUrl).success,
      reporting('httpsAddress', ['videoUrl']),
    )
    .refine(
      ({videoUrl, body}) => body.vi || (videoUrl && !body.en),
      reporting('required', ['body', 'vi']),
    )
    .refine(
      ({videoUrl, body}) => body.en || (videoUrl && !body.vi),
      reporting('required', ['body', 'en']),
    );
}

const lessonSourceSchema = lessonFieldsSchema.extend({id: idSchema});
export type LessonSource = z.infer<typeof lessonSourceSchema>;

const courseSourceSchema = courseInputSchema.extend({
  id: idSchema,
  lessons: z.array(lessonSourceSchema),
});
/** A course as it was written: in both languages, with what is not published. */
export type CourseSource = z.infer<typeof courseSourceSchema>;

const moveSchema = z.object({direction: z.enum(['up', 'down'])});
export type Direction = z.infer<typeof moveSchema>['direction'];

export const courseSourcesRoute = route({
  method: 'GET',
  path: '/operator/courses',
  summary: 'Every course, published or not, in both languages',
  access: 'operator',
  query: pageQuerySchema,
  answer: pageOf(courseSourceSchema),
});

export const courseSourceRoute = route({
  method: 'GET',
  path: '/operator/courses/:id',
  summary: 'One course, published or not, in both languages',
  access: 'operator',
  answer: courseSourceSchema,
});

export const addCourseRoute = route({
  method: 'POST',
  path: '/operator/courses',
  summary: 'Add a course after the others',
  access: 'operator',
  body: courseInputSchema,
  answer: z.object({id: idSchema}),
});

export const editCourseRoute = route({
  ...addCourseRoute,
  method: 'PUT',
  path: '/operator/courses/:id',
  summary: 'Edit, publish or unpublish a course',
});

export const moveCourseRoute = route({
  method: 'POST',
  path: '/operator/courses/:id/move',
  summary: 'Swap a course with its neighbour',
  access: 'operator',
  body: moveSchema,
  answer: doneSchema,
});

export const addLessonRoute = route({
  ...addCourseRoute,
  path: '/operator/courses/:id/lessons',
  summary: 'Add a lesson at the end of a course',
  body: lessonFieldsSchema,
});

export const editLessonRoute = route({
  ...addLessonRoute,
  method: 'PUT',
  path: '/operator/lessons/:id',
  summary: "Edit, publish or unpublish a lesson. Learners' progress stays",
});

export const moveLessonRoute = route({
  ...moveCourseRoute,
  path: '/operator/lessons/:id/move',
  summary: 'Swap a lesson with its neighbour',
});
