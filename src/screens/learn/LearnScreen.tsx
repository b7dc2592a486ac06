import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, itemsOf, ListTop, PagedList, SectionHeading} from '../../components';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {useAppSelector} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useCoursesInfiniteQuery} from '../../services/coursesApi';
import {CourseMeter} from './components/CourseMeter';
import {ResumeCard} from './components/ResumeCard';
import {SubjectHeading} from './components/SubjectHeading';
import {standingIn} from './standing';
import {useProgress} from './useLearning';

export function LearnScreen({navigation}: ScreenProps<'Learn'>): ReactElement {
  const {t} = useTranslation();
  const query = useCoursesInfiniteQuery();
  const progress = useProgress();
  const saved = useAppSelector(state => state.learning.courses);
  useRefetchOnReturn(query);
  const onPhone =
    query.error && saved.length > 0 ? {pages: [{items: saved, nextCursor: null}]} : undefined;
  const currentData = query.currentData ?? onPhone;
  const standings = itemsOf(currentData?.pages).map(course => ({
    course,
    ...standingIn(course, progress),
  }));
  const [{course: current, next, lastAt} = {}] = standings
    .filter(standing => standing.next)
    .sort((a, b) => (b.lastAt ?? '').localeCompare(a.lastAt ?? ''));
  return (
    <AppScreen title={t('learn.title')} savedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={{...query, currentData}}
        whole
        header={
          current &&
          next && (
            <ListTop>
              <ResumeCard
                label={t(lastAt ? 'learn.resume' : 'learn.start')}
                lesson={next.title}
                course={current.title}
                onPress={() => navigation.navigate('Lesson', {courseId: current.id, id: next.id})}
              />
              <SectionHeading title={t('learn.courses')} />
            </ListTop>
          )
        }
        renderItem={course => (
          <Card onPress={() => navigation.navigate('Course', {id: course.id})}>
            <SubjectHeading {...course} />
            <CourseMeter {...standingIn(course, progress)} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="school-outline"
            title={t('learn.empty')}
            message={t('learn.emptyHint')}
            action={{label: t('community.title'), onPress: () => navigation.navigate('Community')}}
          />
        }
      />
    </AppScreen>
  );
}
