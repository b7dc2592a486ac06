import {type ReactElement, type ReactNode, useRef} from 'react';
import {type FieldValues, FormProvider} from 'react-hook-form';
import {Keyboard, type ScrollView, StyleSheet, View} from 'react-native';
import {BottomBar, ErrorNotice, ScrollBody, TotalBar} from '../../components';
import type {ApiForm} from '../../hooks/useApiForm';
import {LeaveGuard} from '../../navigations/LeaveGuard';
import {layout} from '../../utils/theme';
import {RevealContext} from './FieldAnchor';

interface Props<Input extends FieldValues, Output> {
  form: ApiForm<Input, Output>;
  /** An amount to show beside the one button. */
  total?: {label: string; total: string};
  buttons: ReactNode;
  children: ReactNode;
}

/** A form that fills a screen. A failure shows by the buttons, wherever the fields are scrolled. */
export function FormBody<Input extends FieldValues, Output>({
  form,
  total,
  buttons,
  children,
}: Props<Input, Output>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const fields = useRef<View>(null);

  function reveal(field: View | null): void {
    Keyboard.dismiss();
    if (fields.current) {
      field?.measureLayout(fields.current, (_, y) => scroller.current?.scrollTo({y}));
    }
  }

  return (
    <FormProvider {...form}>
      <ScrollBody ref={scroller}>
        <View
          ref={fields}
          collapsable={false}
          style={[styles.fields, form.formState.isSubmitting && styles.saving]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollBody>
      {form.failure.error ? (
        <View style={styles.failure}>
          <ErrorNotice {...form.failure} />
        </View>
      ) : null}
      {total ? <TotalBar {...total}>{buttons}</TotalBar> : <BottomBar>{buttons}</BottomBar>}
      <LeaveGuard when={form.unsaved} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: {gap: layout.gutter},
  // A change made now would miss the save that is under way.
  saving: {pointerEvents: 'none'},
  failure: {paddingHorizontal: layout.gutter, paddingVertical: 8},
});
