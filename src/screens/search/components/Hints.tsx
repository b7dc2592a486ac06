import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar, Card, Chip, ChipRow, Row} from '../../../components';
import {useSearchHintsQuery} from '../../../services/catalogueApi';
import {layout} from '../../../utils/theme';

interface Props {
  q: string;
  /** What a typo or raw Telex was read as. It is completed in place of `q`. */
  corrected?: string;
  /** Completions are offered only until the buyer has settled on a query. */
  unfinished: boolean;
  onPick: (query: string) => void;
}

export function Hints({q, corrected = q, unfinished, onPick}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const factories = useSearchHintsQuery({q}).currentData?.factories ?? [];
  const completions = useSearchHintsQuery({q: corrected}).currentData?.completions ?? [];
  return (
    <>
      {unfinished && completions.length > 0 && (
        <ChipRow>
          {completions.map(query => (
            <Chip key={query} icon="magnify" label={query} onPress={() => onPick(query)} />
          ))}
        </ChipRow>
      )}
      {factories.length > 0 && (
        <Card label={t('suggestions.factories')} style={styles.factories}>
          {factories.map(({id, name, logoUrl, province}) => (
            <Row
              key={id}
              leading={<Avatar name={name} uri={logoUrl} size={40} />}
              title={name}
              subtitle={province}
              onPress={() => navigation.navigate('Factory', {id})}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({factories: {marginHorizontal: layout.gutter, marginTop: 8}});
