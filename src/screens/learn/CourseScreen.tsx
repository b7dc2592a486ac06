import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  Card,
  Divider,
  EventCard,
  Notice,
  Row,
  ScrollBody,
} from '../../components';
import type {ScreenProps} from '../../navigations/routes';
import {CourseFrame} from './components/CourseFrame';
import {CourseMeter} from './components/CourseMeter';
import {SubjectHeading} from './components/SubjectHeading';
import {standingIn} from './standing';
import {useProgress} from './useLearning';

const CHARACTERS_A_MINUTE = 600;

export function CourseScreen({route, navigation}: ScreenProps<'Course'>): ReactElement {
  const {t} = useTranslation();
  const progress = useProgress();
  const open = (id: string): void => navigation.navigate('Lesson', {courseId: route.params.id, id});
  return (
    <CourseFrame id={route.params.id} title={t('learn.course')}>
      {(course, refetch) => {
        const standing = standingIn(course, progress);
        const {next, lastAt} = standing;
        return (
          <>
            <ScrollBody onRefresh={refetch}>
              <Card>
                <SubjectHeading {...course} />
                <CourseMeter {...standing} />
              </Card>
              {!next && (
                <EventCard
                  icon="trophy-outline"
                  tone="success"
                  title={t('learn.wellDone')}
                  subtitle={t('learn.wellDoneHint')}
                />
              )}
              <Card label={t('learn.lessons')}>
                {course.lessons.map(({id, title, videoUrl, body}, at) => {
                  const done = progress[id]?.done;
                  const facts = [
                    t('learn.number', {number: at + 1}),
                    videoUrl
                      ? t('learn.video.name')
                      : t('learn.reading', {minutes: Math.ceil(body.length / CHARACTERS_A_MINUTE)}),
                    ...(done ? [t('learn.done')] : []),
                  ];
                  return (
                    <Fragment key={id}>
                      {at > 0 && <Divider />}
                      <Row
                        icon={done ? 'check-bold' : videoUrl ? 'play' : 'text-long'}
                        tone={done ? 'success' : id === next?.id ? 'primary' : 'muted'}
                        title={title}
                        subtitle={facts.join(' · ')}
                        onPress={() => open(id)}
                      />
                    </Fragment>
                  );
                })}
              </Card>
              {course.lessons.some(({body}) => body) && (
                <Notice icon="cellphone-check" text={t('learn.savedOffline')} />
              )}
            </ScrollBody>
            <BottomBar>
              {next ? (
                <Button
                  fill
                  label={t(lastAt ? 'learn.resume' : 'learn.start')}
                  onPress={() => open(next.id)}
                />
              ) : (
                <Button
                  fill
                  label={t('learn.otherCourses')}
                  onPress={() => navigation.popTo('Learn')}
                />
              )}
            </BottomBar>
          </>
        );
      }}
    </CourseFrame>
  );
}
