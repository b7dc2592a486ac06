import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CourseDetail} from '../../../../models/courses';
import {EmptyState, QueryView} from '../../../components';
import {AppScreen} from '../../../navigations/AppScreen';
import {isGone} from '../../../utils/refusalOf';
import {useCourse} from '../useLearning';

interface Props {
  id: string;
  title: string;
  children: (course: CourseDetail, refetch: () => unknown) => ReactNode;
}

export function CourseFrame({id, title, children}: Props): ReactElement {
  const query = useCourse(id);
  return (
    <AppScreen title={title} savedAt={query.fulfilledTimeStamp}>
      {isGone(query.error) ? (
        <Withdrawn />
      ) : (
        <QueryView query={query}>{course => children(course, query.refetch)}</QueryView>
      )}
    </AppScreen>
  );
}

export function Withdrawn(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="book-off-outline"
      title={t('learn.withdrawn')}
      message={t('learn.withdrawnHint')}
      action={{
        label: t('learn.otherCourses'),
        onPress: () => navigation.dispatch(StackActions.popTo('Learn')),
      }}
    />
  );
}
