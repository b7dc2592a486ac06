import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, QueryView, ScrollBody} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {refusalOf} from '../../utils/refusalOf';
import {useReporting} from '../reports/useReporting';
import {Proof} from './components/Proof';
import {Verdict} from './components/Verdict';
import {useOrigin} from './useOrigin';

export function OriginScreen({route, navigation}: ScreenProps<'Origin'>): ReactElement {
  const {t} = useTranslation();
  const {code} = route.params;
  const query = useOrigin(code);
  const [report, reportSheet] = useReporting('code');
  const another = (
    <Button
      variant="outline"
      label={t('origin.checkAnother')}
      onPress={() => navigation.popTo('Scan')}
    />
  );
  return (
    <AppScreen title={t('origin.screen')} savedAt={query.fulfilledTimeStamp}>
      {refusalOf(query.error)?.code === 'unknown_origin_code' ? (
        <ScrollBody>
          <Verdict
            tone="danger"
            title={t('origin.unknown')}
            hint={t('origin.unknownHint')}
            code={code}
          />
          <Button
            variant="danger"
            icon="flag-outline"
            label={t('origin.report')}
            onPress={() => report(code)}
          />
          {another}
        </ScrollBody>
      ) : (
        <QueryView query={query}>
          {origin => (
            <ScrollBody onRefresh={query.refetch}>
              <Proof origin={origin} />
              {another}
            </ScrollBody>
          )}
        </QueryView>
      )}
      {reportSheet}
    </AppScreen>
  );
}
