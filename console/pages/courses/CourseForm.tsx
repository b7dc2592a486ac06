import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {courseSubjects} from '../../../models/courses';
import {addCourseRoute, type CourseInput, type CourseSource} from '../../../models/operatorCourses';
import {Card, Chip, ChipWrap, FormField} from '../../../src/components';
import {subjectLooks} from '../../../src/screens/learn/components/SubjectHeading';
import {useAddCourseMutation, useEditCourseMutation} from './coursesApi';
import {Editor, useCourseDraft} from './Editor';
import {LanguageColumns, PublishedSwitch} from './fields';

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
  return (
    <Editor title={t(course ? 'editCourse' : 'addCourse')} form={form}>
      <LanguageColumns control={control}>
        {language => (
          <FormField
            multiline
            control={control}
            name={`summary.${language}`}
            label={t(`fields.${language}.summary`)}
          />
        )}
      </LanguageColumns>
      <Card role="radiogroup" aria-label={t('subject')} label={t('subject')}>
        <ChipWrap>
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
        </ChipWrap>
      </Card>
      <PublishedSwitch control={control} />
    </Editor>
  );
}
