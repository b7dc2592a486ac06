import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SheetDetail} from '../../../models/operatorSheets';
import type {CarrierWord} from '../../../models/operatorShipping';
import {trackingCodes} from '../../../models/webhooks';
import {
  Card,
  ConfirmSheet,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryView,
  Row,
  ScrollBody,
  SelectField,
  Text,
} from '../../../src/components';
import {useMapSheetMutation} from '../../sheets/sheetsApi';
import {
  useCarrierWordsQuery,
  useSaveCarrierWordsMutation,
  useUnknownWordsQuery,
} from './shippingApi';

const meanings = [...trackingCodes, 'none'] as const;
type Meaning = (typeof meanings)[number];

/** The statuses that have been given a meaning. */
export function CarrierWords(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping'});
  const [editing, setEditing] = useState<CarrierWord>();
  return (
    <QueryView query={useCarrierWordsQuery()}>
      {({words}) => (
        <ScrollBody>
          {words.length === 0 ? (
            <EmptyState icon="translate" title={t('words.empty')} message={t('words.emptyHint')} />
          ) : (
            <Card style={styles.card}>
              <Text tone="muted">{t('words.hint')}</Text>
              {words.map(each => (
                <Row
                  key={each.word}
                  title={each.word}
                  subtitle={t(`steps.${each.step ?? 'none'}`)}
                  onPress={() => setEditing(each)}
                />
              ))}
            </Card>
          )}
          {editing && (
            <MeaningsSheet
              words={[editing]}
              known={{[editing.word]: editing.step ?? 'none'}}
              onClose={() => setEditing(undefined)}
            />
          )}
        </ScrollBody>
      )}
    </QueryView>
  );
}

/** Asks what a preview's unknown statuses mean, and previews the sheet again. */
export function UnknownWords({sheet: {id, mapping}}: {sheet: SheetDetail}): ReactElement | null {
  const {t} = useTranslation('console', {keyPrefix: 'shipping.words'});
  const {currentData, error, refetch} = useUnknownWordsQuery({id});
  const [previewAgain] = useMapSheetMutation();
  const [asking, setAsking] = useState(false);
  const words = currentData?.words ?? [];
  if (words.length === 0) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  return (
    <>
      <Notice
        icon="translate"
        tone="gold"
        text={t('unknown', {count: words.length})}
        action={{label: t('explain'), onPress: () => setAsking(true)}}
      />
      {asking && (
        <MeaningsSheet
          words={words}
          afterSaving={() => previewAgain({id, ...mapping}).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface SheetProps {
  words: {word: string; rows?: number}[];
  known?: Record<string, Meaning>;
  afterSaving?: () => Promise<unknown>;
  onClose: () => void;
}

function MeaningsSheet({words, known = {}, afterSaving, onClose}: SheetProps): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping'});
  const [save] = useSaveCarrierWordsMutation();
  const [chosen, setChosen] = useState(new Map(Object.entries(known)));
  const [error, setError] = useState<unknown>();
  const options = meanings.map(value => ({
    value,
    label: t(`steps.${value}`),
    detail: t(`stepHints.${value}`),
  }));

  async function confirm(): Promise<void> {
    try {
      if (chosen.size > 0) {
        await save({
          words: [...chosen].map(([word, step]) => ({word, step: step === 'none' ? null : step})),
        }).unwrap();
        await afterSaving?.();
      }
      onClose();
    } catch (failure) {
      setError(failure);
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('words.title')}
      message={t('words.message')}
      confirmLabel={t('words.save')}
      onConfirm={confirm}
      onClose={onClose}>
      {words.map(({word, rows}) => (
        <SelectField
          key={word}
          label={word}
          hint={rows ? t('words.rows', {count: rows}) : undefined}
          options={options}
          value={chosen.get(word)}
          onChange={meaning => setChosen(new Map(chosen).set(word, meaning))}
        />
      ))}
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({card: {maxWidth: 640, padding: 18}});
