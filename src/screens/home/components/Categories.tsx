import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import type {Category} from '../../../../models/products';
import {
  ErrorNotice,
  type IconName,
  IconTile,
  Loading,
  SectionHeading,
  Sheet,
  Skeleton,
  Text,
  Touchable,
  useNarrow,
} from '../../../components';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {allCategories, useCategoriesQuery} from '../../../services/catalogueApi';

const ROWS = 2;
const tones = ['primary', 'success', 'gold', 'danger', 'success'] as const;

/** Left to itself, a line would break in the middle of a word like "thủ công". */
function brokenAtComma(name: string): string {
  return name.replace(/, (?=[^,]*$)/, ',\n');
}

interface Props {
  /** The screen already says that it could not load, and offers the retry. */
  failureShown: boolean;
}

/** The most popular categories, and a sheet with all of them. */
export function Categories({failureShown}: Props): ReactElement | null {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const {currentData, error, refetch} = useCategoriesQuery(allCategories, {
    selectFromResult: result => ({currentData: result.currentData, error: result.error}),
  });
  const [allShown, setAllShown] = useState(false);
  const columns = useNarrow() ? 3 : 4;
  const cell: ViewStyle[] = [styles.cell, {width: `${100 / columns}%`}];

  function open(category: string): void {
    setAllShown(false);
    openTab('Search', {category});
  }

  function grid(categories: Category[]): ReactElement {
    return (
      <View style={styles.grid}>
        {categories.map(({id, name, icon}, index) => (
          <Touchable key={id} style={cell} onPress={() => open(id)}>
            <IconTile name={icon as IconName} size={52} tone={tones[index % tones.length]} />
            <Text center variant="caption" weight={600}>
              {brokenAtComma(name)}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  if (failureShown && !currentData) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('catalogue.home.popular')}
        action={currentData && {label: t('common.seeAll'), onPress: () => setAllShown(true)}}
      />
      {currentData ? (
        grid(currentData.items.slice(0, ROWS * columns))
      ) : (
        <ErrorNotice error={error} onRetry={refetch} />
      )}
      {!currentData && !error && (
        <Loading>
          <View style={styles.grid}>
            {Array.from({length: ROWS * columns}, (_, index) => (
              <View key={index} style={cell}>
                <Skeleton width={52} height={52} radius={16} />
                <Skeleton width="70%" height={14} />
                <Skeleton width="50%" height={14} />
              </View>
            ))}
          </View>
        </Loading>
      )}
      <Sheet
        visible={allShown}
        title={t('catalogue.home.allCategories')}
        onClose={() => setAllShown(false)}>
        {allShown && grid(currentData?.items ?? [])}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4},
  cell: {alignItems: 'center', gap: 6, paddingHorizontal: 4, paddingBottom: 10},
});
