import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Stack, Text} from '../../../components';

const FOLDED_LINES = 5;
const FOLDED_CHARACTERS = 300;

/** A seller's own words, folded when they would push the rest of the screen away. */
export function LongText({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const long = text.length > FOLDED_CHARACTERS || text.split('\n').length > FOLDED_LINES;
  return (
    <Stack gap={0}>
      <Text numberOfLines={long && !open ? FOLDED_LINES : undefined}>{text}</Text>
      {long && (
        <Button
          variant="link"
          label={t(open ? 'catalogue.readLess' : 'catalogue.readMore')}
          iconAfter={open ? 'chevron-up' : 'chevron-down'}
          onPress={() => setOpen(!open)}
        />
      )}
    </Stack>
  );
}
