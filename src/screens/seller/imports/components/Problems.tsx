import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportDetail, ImportProblem} from '../../../../../models/imports';
import {Badge, Button, Divider, EventCard, Stack, Text} from '../../../../components';
import {counted} from '../counted';

export function ProblemLine({problem}: {problem: ImportProblem}): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack gap={4}>
      <Stack row wrap gap={8}>
        <Badge sentence tone="danger" label={t('imports.problems.row', {row: problem.row})} />
        {problem.column && <Text variant="strong">{problem.column}</Text>}
      </Stack>
      <Text variant="chip" weight={400}>
        {problem.message}
      </Text>
    </Stack>
  );
}

export function Problems({run}: {run: ImportDetail}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, status, problems, problemCount} = run;
  return problemCount === 0 ? null : (
    <EventCard
      tone="danger"
      icon="table-alert"
      title={t('imports.problems.count', counted(problemCount))}
      subtitle={status === 'previewed' ? t('imports.problems.hint') : undefined}>
      {problems.map(problem => (
        <Fragment key={problem.id}>
          <Divider />
          <ProblemLine problem={problem} />
        </Fragment>
      ))}
      {problemCount > problems.length && (
        <Button
          small
          variant="outline"
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('ImportProblems', {id})}
        />
      )}
    </EventCard>
  );
}
