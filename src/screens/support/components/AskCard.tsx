import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Subject} from '../../../../models/assistant';
import {Card, Row} from '../../../components';

/** Opens the chat about a product or an order. */
export function AskCard(subject: Subject): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const topic = subject.productId ? 'product' : 'order';
  return (
    <Card>
      <Row
        icon="message-question-outline"
        title={t(`support.ask.${topic}`)}
        subtitle={t(`support.ask.${topic}Hint`)}
        onPress={() => navigation.navigate('Support', subject)}
      />
    </Card>
  );
}
