import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, SectionHeading} from '../../../components';
import {searchesCleared} from '../../../features/recentSearchesSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {layout} from '../../../utils/theme';

export function RecentSearches({onPick}: {onPick: (query: string) => void}): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const recent = useAppSelector(state => state.recentSearches);
  return recent.length > 0 ? (
    <View style={styles.margins}>
      <SectionHeading
        title={t('suggestions.recent')}
        action={{label: t('suggestions.clearRecent'), onPress: () => dispatch(searchesCleared())}}
      />
      <View style={styles.chips}>
        {recent.map(query => (
          <Chip key={query} icon="history" label={query} onPress={() => onPick(query)} />
        ))}
      </View>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  margins: {paddingHorizontal: layout.gutter},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
