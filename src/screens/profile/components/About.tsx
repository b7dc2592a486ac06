import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, type IconName, Row} from '../../../components';
import {type Policy, PolicySheet} from '../../auth/components/PolicySheet';
import {ContactSheet} from './ContactSheet';

const policies: [Policy, IconName][] = [
  ['terms', 'file-document-outline'],
  ['money', 'cash-refund'],
  ['ranking', 'sort-variant'],
  ['privacy', 'eye-lock-outline'],
];

export function About(): ReactElement {
  const {t} = useTranslation();
  const [shown, setShown] = useState<Policy>();
  const [contacting, setContacting] = useState(false);
  return (
    <Card label={t('profile.about')}>
      <Row icon="lifebuoy" title={t('profile.contact.title')} onPress={() => setContacting(true)} />
      {policies.map(([policy, icon]) => (
        <Fragment key={policy}>
          <Divider />
          <Row icon={icon} title={t(`policies.${policy}.title`)} onPress={() => setShown(policy)} />
        </Fragment>
      ))}
      <PolicySheet policy={shown} onClose={() => setShown(undefined)} />
      <ContactSheet visible={contacting} onClose={() => setContacting(false)} />
    </Card>
  );
}
