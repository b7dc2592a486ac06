import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  itemsOf,
  ListTop,
  PagedList,
  QueryView,
  Stack,
  Text,
} from '../../../src/components';
import {goTo, useAddress} from '../../frame/address';
import {Column} from '../../frame/parts';
import {CourseCard} from './CourseCard';
import {CourseForm} from './CourseForm';
import {useCourseSourceQuery, useCourseSourcesInfiniteQuery} from './coursesApi';
import {LessonForm} from './LessonForm';

/** `#/courses`, `#/courses/COURSE` or `#/courses/COURSE/LESSON`, where either id may be `new`. */
export function CoursesPage(): ReactElement {
  const [, id, lessonId] = useAddress();
  if (!id) {
    return <CourseList />;
  }
  return id === 'new' ? (
    <CourseForm />
  ) : (
    <Editing key={`${id} ${lessonId}`} id={id} lessonId={lessonId} />
  );
}

function Editing({id, lessonId}: {id: string; lessonId?: string}): ReactElement {
  return (
    <QueryView query={useCourseSourceQuery({id})}>
      {course =>
        lessonId ? (
          <LessonForm course={course} lesson={course.lessons.find(one => one.id === lessonId)} />
        ) : (
          <CourseForm course={course} />
        )
      }
    </QueryView>
  );
}

function CourseList(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'courses'});
  const query = useCourseSourcesInfiniteQuery();
  const courses = itemsOf(query.currentData?.pages);
  return (
    <PagedList
      query={query}
      whole
      header={
        <ListTop>
          <Stack row wrap>
            <Column>
              <Text tone="muted">{t('about')}</Text>
            </Column>
            <Button
              small
              icon="plus"
              label={t('addCourse')}
              onPress={() => goTo('courses', 'new')}
            />
          </Stack>
        </ListTop>
      }
      renderItem={course => <CourseCard course={course} among={courses} />}
      empty={<EmptyState icon="school-outline" title={t('empty')} />}
    />
  );
}
