import type {ReactElement, ReactNode} from 'react';
import type {Control, FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {MOST_WEIGHT_STEPS, type PriceList, type Zone, zones} from '../../../models/priceList';
import {
  Button,
  Divider,
  FormNumberField,
  IconButton,
  Label,
  Stack,
  SwitchRow,
  Text,
} from '../../../src/components';
import {layout} from '../../../src/utils/theme';

type Values = {list: PriceList; version: number};
type Form = {control: Control<Values, unknown, Values>};

const USUAL_STEP_GRAMS = 500;
const USUAL_MOST_GRAMS = 50_000;

/** Its first column is named by `corner`, and the others are the zones. */
function Table({corner, children}: {corner: string; children: ReactNode}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping.prices'});
  return (
    <ScrollView horizontal contentContainerStyle={styles.table}>
      <Stack fill gap={8}>
        <Line
          first={<Label>{corner}</Label>}
          renderCell={zone => <Label>{t(`zones.${zone}`)}</Label>}
        />
        <Divider />
        {children}
      </Stack>
    </ScrollView>
  );
}

interface LineProps {
  first: ReactNode;
  renderCell: (zone: Zone) => ReactNode;
  last?: ReactNode;
}

function Line({first, renderCell, last}: LineProps): ReactElement {
  return (
    <Stack row gap={8} align="flex-start">
      <View style={styles.cell}>{first}</View>
      {zones.map(zone => (
        <View key={zone} style={styles.cell}>
          {renderCell(zone)}
        </View>
      ))}
      <View style={styles.last}>{last}</View>
    </Stack>
  );
}

function Figure(
  props: Form & {name: FieldPath<Values>; label: string; suffix: string},
): ReactElement {
  return <FormNumberField labelHidden {...props} boxStyle={styles.box} style={styles.figure} />;
}

interface FeeProps extends Form {
  list: PriceList;
  onChange: (part: Partial<PriceList>) => void;
}

export function FeeTable({control, list: {steps, further}, onChange}: FeeProps): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping.prices'});
  const last = steps.at(-1);
  const feeCell = (row: `steps.${number}` | 'further', name: string, zone: Zone): ReactElement => (
    <Figure
      control={control}
      name={`list.${row}.fees.${zone}`}
      label={`${name}: ${t(`zones.${zone}`)}`}
      suffix="₫"
    />
  );
  // Its fees start empty, and the form asks for them.
  const unpriced = {} as PriceList['steps'][number]['fees'];
  return (
    <>
      <Text tone="muted">{t('feesHint')}</Text>
      <Table corner={t('upTo')}>
        {steps.map((_, at) => {
          const name = t('step', {number: at + 1});
          return (
            <Line
              key={`${at} of ${steps.length}`}
              first={
                <Figure
                  control={control}
                  name={`list.steps.${at}.upToGrams`}
                  label={`${name}: ${t('upTo')}`}
                  suffix="g"
                />
              }
              renderCell={zone => feeCell(`steps.${at}`, name, zone)}
              last={
                steps.length > 1 && (
                  <IconButton
                    icon="trash-can-outline"
                    tone="muted"
                    label={t('removeStep', {number: at + 1})}
                    onPress={() => onChange({steps: steps.filter((_step, other) => other !== at)})}
                  />
                )
              }
            />
          );
        })}
      </Table>
      <Button
        small
        variant="outline"
        icon="plus"
        label={t('addStep')}
        disabled={steps.length >= MOST_WEIGHT_STEPS}
        onPress={() =>
          onChange({
            steps: [
              ...steps,
              {upToGrams: (last?.upToGrams || 0) + USUAL_STEP_GRAMS, fees: unpriced},
            ],
          })
        }
        style={styles.add}
      />
      <Divider />
      <SwitchRow
        title={t('further')}
        subtitle={t(further ? 'furtherOn' : 'furtherOff')}
        checked={further !== null}
        onChange={on =>
          onChange({
            further: on
              ? {everyGrams: USUAL_STEP_GRAMS, upToGrams: USUAL_MOST_GRAMS, fees: unpriced}
              : null,
          })
        }
      />
      {further && (
        <>
          <Table corner={t('every')}>
            <Line
              first={
                <Figure
                  control={control}
                  name="list.further.everyGrams"
                  label={t('every')}
                  suffix="g"
                />
              }
              renderCell={zone => feeCell('further', t('every'), zone)}
            />
          </Table>
          <View style={styles.alone}>
            <FormNumberField
              control={control}
              name="list.further.upToGrams"
              label={t('heaviest')}
              suffix="g"
              boxStyle={styles.box}
              style={styles.figure}
            />
          </View>
        </>
      )}
    </>
  );
}

export function DaysTable({control}: Form): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping.prices'});
  return (
    <Table corner={t('promise')}>
      {(['least', 'most'] as const).map(end => (
        <Line
          key={end}
          first={
            <Text variant="strong" style={styles.rowName}>
              {t(end)}
            </Text>
          }
          renderCell={zone => (
            <Figure
              control={control}
              name={`list.days.${zone}.${end}`}
              label={`${t(end)}: ${t(`zones.${zone}`)}`}
              suffix={t('dayUnit')}
            />
          )}
        />
      ))}
    </Table>
  );
}

const styles = StyleSheet.create({
  table: {flexGrow: 1, minWidth: 600},
  cell: {flex: 1, width: 0},
  last: {width: layout.target},
  box: {minHeight: layout.target + 2},
  figure: {textAlign: 'right'},
  rowName: {paddingTop: 11},
  add: {alignSelf: 'flex-start'},
  alone: {maxWidth: 240},
});
