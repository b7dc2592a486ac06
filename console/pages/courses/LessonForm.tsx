import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {languages} from '../../../models/language';
import {
  type CourseSource,
  type LessonInput,
  lessonReplacing,
  type LessonSource,
} from '../../../models/operatorCourses';
import {Card, FormField, Stack, SwitchRow} from '../../../src/components';
import {useSettings} from '../../../src/hooks/useStore';
import {LessonText} from '../../../src/screens/learn/components/LessonText';
import {Column} from '../../frame/parts';
import {useAddLessonMutation, useEditLessonMutation} from './coursesApi';
import {Editor, useCourseDraft} from './Editor';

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
  const {field: published} = useController({control, name: 'published'});
  const body = form.watch('body');
  return (
    <Editor
      title={`${t(lesson ? 'editLesson' : 'addLesson')} · ${course.title[settings.language]}`}
      form={form}>
      <Card>
        <SwitchRow
          title={t('published')}
          subtitle={t('keepsProgress')}
          checked={published.value}
          onChange={published.onChange}
        />
      </Card>
      <FormField
        control={control}
        name="videoUrl"
        icon="play-circle-outline"
        inputMode="url"
        autoCapitalize="none"
        label={t('video')}
        hint={t('videoHint')}
      />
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
          </Column>
        ))}
      </Stack>
    </Editor>
  );
}

const styles = StyleSheet.create({body: {minHeight: 280}});
