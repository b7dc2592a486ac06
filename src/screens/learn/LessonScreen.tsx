import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, BottomBar, Button, ScrollBody, Stack, Text} from '../../components';
import {progressMade} from '../../features/learningSlice';
import {useAppDispatch, useUser} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigations/routes';
import {CourseFrame, Withdrawn} from './components/CourseFrame';
import {LessonText} from './components/LessonText';
import {LessonVideo} from './components/LessonVideo';
import {useProgress} from './useLearning';

export function LessonScreen({route, navigation}: ScreenProps<'Lesson'>): ReactElement {
  const {t} = useTranslation();
  const {courseId, id} = route.params;
  const dispatch = useAppDispatch();
  const learner = useUser();
  const progress = useProgress()[id];

  function record(done: boolean, seconds: number): void {
    dispatch((_, getState) => {
      // A player that is closed by signing out reports too late, and must not reach the next user.
      if (getState().session.user?.id === learner?.id) {
        dispatch(progressMade({lessonId: id, done, seconds, at: new Date().toISOString()}));
      }
    });
  }

  return (
    <CourseFrame id={courseId} title={t('learn.lesson')}>
      {({title, lessons}) => {
        const at = lessons.findIndex(one => one.id === id);
        const [lesson, following] = [lessons[at], lessons[at + 1]];
        return lesson ? (
          <Fragment key={id}>
            <ScrollBody>
              <Stack gap={4}>
                <Stack row wrap gap={8}>
                  <Badge
                    tone="primary"
                    label={t('learn.numberOf', {number: at + 1, total: lessons.length})}
                  />
                  {progress?.done && (
                    <Badge tone="success" icon="check-bold" label={t('learn.done')} />
                  )}
                </Stack>
                <Text role="heading" variant="total" weight={800}>
                  {lesson.title}
                </Text>
                <Text variant="caption" tone="muted">
                  {title}
                </Text>
              </Stack>
              {lesson.videoUrl ? (
                <LessonVideo
                  uri={lesson.videoUrl}
                  seconds={progress?.seconds ?? 0}
                  onReach={seconds => record(false, seconds)}
                  onEnd={() => record(true, 0)}
                />
              ) : null}
              <LessonText body={lesson.body} />
            </ScrollBody>
            <BottomBar>
              <Button
                fill
                icon="check"
                label={t(following ? 'learn.finishAndGoOn' : 'learn.finish')}
                onPress={() => {
                  record(true, 0);
                  return following
                    ? navigation.setParams({id: following.id})
                    : navigation.popTo('Course', {id: courseId});
                }}
              />
            </BottomBar>
          </Fragment>
        ) : (
          <Withdrawn />
        );
      }}
    </CourseFrame>
  );
}
