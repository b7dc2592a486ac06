import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Reason} from '../../../models/suggestions';
import {Text} from '../../components';
import {makeStyles} from '../../context/ThemeContext';
import {allCategories, useCategoriesQuery} from '../../services/catalogueApi';

/** The foot of a suggested product's card. */
export function ReasonStrip({reason}: {reason: Reason}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const categoryId = reason.kind === 'popular' ? reason.category : undefined;
  const categories = useCategoriesQuery(categoryId ? allCategories : skipToken);
  const category = categories.data?.items.find(({id}) => id === categoryId);
  return (
    <View style={styles.strip}>
      <Text variant="caption" weight={600} tone="primary">
        {t(`suggestions.reasons.${reason.kind}`)}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {'title' in reason
          ? reason.title
          : (category?.name ?? t(`suggestions.details.${reason.kind}`))}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {paddingHorizontal: 10, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border},
}));
