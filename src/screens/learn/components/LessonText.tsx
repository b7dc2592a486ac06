import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Stack, Text, useStrip} from '../../../components';

/** Only the mark that starts a line is read. The rest is shown as it was typed. */
export function LessonText({body}: {body: string}): ReactElement {
  const lines = body.split('\n').map(line => line.trim());
  return <Stack>{lines.map((line, at) => (line ? <Line key={at} line={line} /> : null))}</Stack>;
}

function Line({line}: {line: string}): ReactElement {
  const strip = useStrip('primary');
  const words = line.slice(2);
  switch (line.slice(0, 2)) {
    case '# ':
      return (
        <Text role="heading" variant="heading" style={styles.heading}>
          {words}
        </Text>
      );
    case '- ':
      return (
        <Stack row align="flex-start" gap={10}>
          <Text aria-hidden tone="primary" weight={900} style={styles.prose}>
            •
          </Text>
          <Text selectable style={[styles.prose, styles.point]}>
            {words}
          </Text>
        </Stack>
      );
    case '> ':
      return (
        <Card style={strip}>
          <Text selectable weight={600} style={styles.prose}>
            {words}
          </Text>
        </Card>
      );
    default:
      return (
        <Text selectable style={styles.prose}>
          {line}
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  prose: {fontSize: 15, lineHeight: 24},
  heading: {marginTop: 10},
  point: {flex: 1},
});
