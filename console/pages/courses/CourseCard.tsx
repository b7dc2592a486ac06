import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CourseSource, Direction, LessonSource} from '../../../models/operatorCourses';
import {Badge, Button, Card, Divider, Icon, IconButton, Stack, Text} from '../../../src/components';
import {useAttempt} from '../../../src/hooks/useAttempt';
import {useSettings} from '../../../src/hooks/useStore';
import {SubjectHeading} from '../../../src/screens/learn/components/SubjectHeading';
import {goTo} from '../../frame/address';
import {Column} from '../../frame/parts';
import {useMoveCourseMutation, useMoveLessonMutation} from './coursesApi';

export function CourseCard({
  course,
  among,
}: {
  course: CourseSource;
  among: CourseSource[];
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'courses'});
  const [{language}] = useSettings();
  const [moveCourse] = useMoveCourseMutation();
  const [moveLesson] = useMoveLessonMutation();
  const {id, subject, title, summary, lessons} = course;
  return (
    <Card role="article" aria-label={title[language]}>
      <Stack row wrap justify="flex-end" gap={4}>
        <Column>
          <SubjectHeading subject={subject} title={title[language]} summary={summary[language]} />
        </Column>
        <Controls
          item={course}
          among={among}
          onMove={moveCourse}
          onEdit={() => goTo('courses', id)}
        />
      </Stack>
      <Stack gap={0}>
        {lessons.map((lesson, at) => (
          <Fragment key={lesson.id}>
            <Divider />
            <Stack row wrap justify="flex-end" gap={0}>
              <Column>
                <Stack row style={styles.lesson}>
                  <Icon name={lesson.videoUrl ? 'play-circle-outline' : 'text-long'} tone="muted" />
                  <Stack fill>
                    <Text weight={600}>
                      {at + 1}. {lesson.title[language]}
                    </Text>
                  </Stack>
                </Stack>
              </Column>
              <Controls
                item={lesson}
                among={lessons}
                onMove={moveLesson}
                onEdit={() => goTo('courses', id, lesson.id)}
              />
            </Stack>
          </Fragment>
        ))}
      </Stack>
      <Stack row wrap>
        <Button
          small
          variant="outline"
          icon="plus"
          label={t('addLesson')}
          onPress={() => goTo('courses', id, 'new')}
        />
        {!lessons.some(lesson => lesson.published) && (
          <Text variant="caption" tone="gold">
            {t('needsLesson')}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

interface ControlsProps {
  item: CourseSource | LessonSource;
  among: {id: string}[];
  onMove: (move: {id: string; direction: Direction}) => {unwrap(): Promise<unknown>};
  onEdit: () => void;
}

function Controls({
  item: {id, title, published},
  among,
  onMove,
  onEdit,
}: ControlsProps): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'courses'});
  const [{language}] = useSettings();
  const attempt = useAttempt();
  const named = {title: title[language]};
  return (
    <Stack row gap={0}>
      {!published && <Badge tone="gold" icon="eye-off-outline" label={t('hidden')} />}
      {(['up', 'down'] as const).map(direction => (
        <IconButton
          key={direction}
          icon={`arrow-${direction}`}
          size={20}
          tone="muted"
          label={t(direction, named)}
          disabled={among.at(direction === 'up' ? 0 : -1)?.id === id}
          onPress={() => attempt(() => onMove({id, direction}).unwrap())}
        />
      ))}
      <IconButton
        icon="pencil-outline"
        size={20}
        tone="primary"
        label={t('edit', named)}
        onPress={onEdit}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({lesson: {paddingVertical: 10}});
