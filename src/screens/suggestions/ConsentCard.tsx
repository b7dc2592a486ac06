import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, Row, Stack} from '../../components';
import {useChooseHistory, useHistoryChoices} from './useHistory';

/** Asks once. It blocks nothing, and no answer means no. */
export function ConsentCard(): ReactElement | null {
  const {t} = useTranslation();
  const choices = useHistoryChoices();
  const choose = useChooseHistory();
  return choices?.personal && choices.views === null ? (
    <Card style={styles.card}>
      <Row
        icon="creation-outline"
        title={t('suggestions.consent.title')}
        subtitle={t('suggestions.consent.hint')}
      />
      <Stack row wrap gap={24} justify="flex-end">
        {(['no', 'yes'] as const).map(answer => (
          <Button
            small
            key={answer}
            variant="link"
            label={t(`suggestions.consent.${answer}`)}
            onPress={() => choose({views: answer === 'yes'})}
          />
        ))}
      </Stack>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({card: {gap: 0, paddingBottom: 2, marginBottom: 10}});
