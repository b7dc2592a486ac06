import type {ReactElement, ReactNode} from 'react';
import {makeStyles} from '../context/ThemeContext';
import {fonts} from '../utils/theme';
import {Label} from './Headings';
import {Stack} from './Stack';
import {Text} from './Text';

export interface FieldTexts {
  label: string;
  /** In a table, whose headings say it. It is still read out. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({error}: Pick<FieldTexts, 'error'>): ReactElement | null {
  return error ? (
    <Text role="alert" aria-live="polite" variant="caption" weight={600} tone="danger">
      {error}
    </Text>
  ) : null;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  labelHidden,
  hint,
  error,
  children,
}: FieldTexts & {children: ReactNode}): ReactElement {
  return (
    <Stack gap={6}>
      {!labelHidden && <Label>{label}</Label>}
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useFieldStyles = makeStyles(({colors}) => ({
  box: {
    minHeight: 56,
    paddingHorizontal: 14,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  focused: {borderColor: colors.primary},
  wrong: {borderColor: colors.danger},
  // The box shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts[400],
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 104, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top'},
}));
