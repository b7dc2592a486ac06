import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  type CourseSource,
  type LessonInput,
  lessonReplacing,
  type LessonSource,
} from '../../../models/operatorCourses';
import {Card, FormField} from '../../../src/components';
import {useSettings} from '../../../src/hooks/useStore';
import {LessonText} from '../../../src/screens/learn/components/LessonText';
import {useAddLessonMutation, useEditLessonMutation} from './coursesApi';
import {Editor, useCourseDraft} from './Editor';
import {LanguageColumns, PublishedSwitch} from './fields';

const blank: LessonInput = {
  title: {vi: '', en: ''},
  body: {vi: '', en: ''},
  videoUrl: '',
  published: true,
};

export function LessonForm({
  course,
  lesson,
}: {
  course: CourseSource;
  lesson?: LessonSource;
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'courses'});
  const [settings] = useSettings();
  const [add] = useAddLessonMutation();
  const [edit] = useEditLessonMutation();
  const form = useCourseDraft<LessonInput>({
    schema: lessonReplacing(lesson),
    defaultValues: lesson ?? blank,
    save: typed =>
      (lesson ? edit({...typed, id: lesson.id}) : add({...typed, id: course.id})).unwrap(),
  });
  const {control} = form;
  const body = form.watch('body');
  return (
    <Editor
      title={`${t(lesson ? 'editLesson' : 'addLesson')} · ${course.title[settings.language]}`}
      form={form}>
      <PublishedSwitch control={control} />
      <FormField
        control={control}
        name="videoUrl"
        icon="play-circle-outline"
        inputMode="url"
        autoCapitalize="none"
        label={t('video')}
        hint={t('videoHint')}
      />
      <LanguageColumns control={control}>
        {language => (
          <>
            <FormField
              multiline
              control={control}
              name={`body.${language}`}
              label={t(`fields.${language}.body`)}
              hint={t('marks')}
              style={styles.body}
            />
            {body[language] ? (
              <Card label={t('preview')}>
                <LessonText body={body[language]} />
              </Card>
            ) : null}
          </>
        )}
      </LanguageColumns>
    </Editor>
  );
}

const styles = StyleSheet.create({body: {minHeight: 280}});
