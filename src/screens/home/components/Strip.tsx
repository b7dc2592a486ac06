import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SectionHeading} from '../../../components';
import {layout} from '../../../utils/theme';

interface Props {
  title: string;
  onSeeAll: () => void;
  children?: ReactElement[];
}

/** A section of Home that scrolls sideways. It takes no room while it is empty. */
export function Strip({title, onSeeAll, children}: Props): ReactElement | null {
  const {t} = useTranslation();
  return children?.length ? (
    <>
      <SectionHeading title={title} action={{label: t('common.seeAll'), onPress: onSeeAll}} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.row}>
        {children}
      </ScrollView>
    </>
  ) : null;
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -layout.gutter, marginBottom: 10},
  row: {paddingHorizontal: layout.gutter, gap: 8},
});
