import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Row} from '../../../../components';

const steps = [
  {name: 'review', icon: 'shield-search'},
  {name: 'drafts', icon: 'file-document-edit-outline'},
  {name: 'sell', icon: 'storefront-outline'},
] as const;

/** What lies ahead for a store that waits for approval. */
export function NextSteps(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card label={t('store.next.title')}>
      {steps.map(({name, icon}) => (
        <Row
          key={name}
          icon={icon}
          title={t(`store.next.${name}`)}
          subtitle={t(`store.next.${name}Hint`)}
        />
      ))}
      <Button
        small
        icon="plus"
        label={t('store.next.start')}
        onPress={() => navigation.navigate('ProductForm')}
      />
    </Card>
  );
}
