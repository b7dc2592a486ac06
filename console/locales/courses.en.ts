import type {courses as vi} from './courses.vi';

export const courses: typeof vi = {
  title: 'Courses',
  about: 'The app shows courses and lessons in this order.',
  empty: 'There are no courses yet',
  addCourse: 'Add course',
  editCourse: 'Edit course',
  addLesson: 'Add lesson',
  editLesson: 'Edit lesson',
  edit: 'Edit {{title}}',
  up: 'Move {{title}} up',
  down: 'Move {{title}} down',
  hidden: 'Hidden',
  needsLesson: 'Learners see this course once it shows at least one lesson.',
  published: 'Show in the app',
  keepsProgress: 'Learners keep their progress when you edit or hide it.',
  fields: {
    vi: {title: 'Vietnamese title', summary: 'Vietnamese summary', body: 'Vietnamese text'},
    en: {title: 'English title', summary: 'English summary', body: 'English text'},
  },
  subject: 'Subject',
  subjects: {
    live: 'Livestreaming',
    marketing: 'Marketing',
    care: 'Customer care',
    goods: 'Goods',
    money: 'Finance',
    startup: 'Starting out',
  },
  video: 'Video address (optional)',
  videoHint:
    'The https address of the MP4 file itself (H.264). A YouTube or Facebook page will not play.',
  marks: 'Start a line with “# ” for a heading, “- ” for a point or “> ” for an example.',
  preview: 'Preview',
  saved: 'Saved',
};
