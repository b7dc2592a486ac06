import type {ReactElement, ReactNode} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type Language, languages} from '../../../models/language';
import {Card, FormField, Stack, SwitchRow} from '../../../src/components';
import {Column} from '../../frame/parts';

/** What a course and a lesson both have. */
interface Titled extends FieldValues {
  title: Record<Language, string>;
  published: boolean;
}

interface Props<Values extends Titled> {
  control: Control<Values, unknown, Values>;
}

export function PublishedSwitch<Values extends Titled>({control}: Props<Values>): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'courses'});
  const {field} = useController({control, name: 'published' as FieldPath<Values>});
  return (
    <Card>
      <SwitchRow
        title={t('published')}
        subtitle={t('keepsProgress')}
        checked={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}

/** A column for each language, with the title above the form's own fields. */
export function LanguageColumns<Values extends Titled>({
  control,
  children,
}: Props<Values> & {children: (language: Language) => ReactNode}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'courses'});
  return (
    <Stack row wrap align="flex-start">
      {languages.map(language => (
        <Column key={language}>
          <FormField
            control={control}
            name={`title.${language}` as FieldPath<Values>}
            label={t(`fields.${language}.title`)}
          />
          {children(language)}
        </Column>
      ))}
    </Stack>
  );
}
