import {type ReactElement, useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LONGEST_TITLE} from '../../../../../models/sellerProducts';
import {FormField} from '../../../../components';
import type {ProductValues} from '../listing';

/** One line of text that wraps, since a title is often wider than the phone. */
export function TitleField(): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ProductValues>();
  const title = useWatch({control, name: 'title'});
  const [minHeight, setMinHeight] = useState(0);
  return (
    <FormField
      multiline
      submitBehavior="blurAndSubmit"
      control={control}
      name="title"
      label={t('productForm.title')}
      placeholder={t('productForm.titleExample')}
      hint={`${title.length} / ${LONGEST_TITLE}`}
      onContentSizeChange={event => setMinHeight(event.nativeEvent.contentSize.height)}
      style={{minHeight}}
    />
  );
}
