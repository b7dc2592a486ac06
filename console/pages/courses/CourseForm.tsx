import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {courseSubjects} from '../../../models/courses';
import {languages} from '../../../models/language';
import {addCourseRoute, type CourseInput, type CourseSource} from '../../../models/operatorCourses';
import {Card, Chip, FormField, Stack, SwitchRow} from '../../../src/components';
import {subjectLooks} from '../../../src/screens/learn/components/SubjectHeading';
import {Column} from '../../frame/parts';
import {useAddCourseMutation, useEditCourseMutation} from './coursesApi';
import {Editor, useCourseDraft} from './Editor';

const blank: CourseInput = {
  subject: 'marketing',
  title: {vi: '', en: ''},
  summary: {vi: '', en: ''},
  published: true,
};

export function CourseForm({course}: {course?: CourseSource}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'courses'});
  const [add] = useAddCourseMutation();
  const [edit] = useEditCourseMutation();
  const form = useCourseDraft<CourseInput>({
    schema: addCourseRoute.body,
    defaultValues: course ?? blank,
    save: typed => (course ? edit({...typed, id: course.id}) : add(typed)).unwrap(),
  });
  const {control} = form;
  const {field: subject} = useController({control, name: 'subject'});
  const {field: published} = useController({control, name: 'published'});
  return (
    <Editor title={t(course ? 'editCourse' : 'addCourse')} form={form}>
      <Stack row wrap align="flex-start">
        {languages.map(language => (
          <Column key={language}>
            <FormField
              control={control}
              name={`title.${language}`}
              label={t(`fields.${language}.title`)}
            />
            <FormField
              multiline
              control={control}
              name={`summary.${language}`}
              label={t(`fields.${language}.summary`)}
            />
          </Column>
        ))}
      </Stack>
      <Card role="radiogroup" aria-label={t('subject')} label={t('subject')}>
        <Stack row wrap gap={8}>
          {courseSubjects.map(one => (
            <Chip
              key={one}
              role="radio"
              icon={subjectLooks[one].name}
              label={t(`subjects.${one}`)}
              selected={one === subject.value}
              onPress={() => subject.onChange(one)}
            />
          ))}
        </Stack>
      </Card>
      <Card>
        <SwitchRow
          title={t('published')}
          subtitle={t('keepsProgress')}
          checked={published.value}
          onChange={published.onChange}
        />
      </Card>
    </Editor>
  );
}
