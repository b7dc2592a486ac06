import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card, Icon, Stack, Text} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';

interface Props {
  label: string;
  lesson: string;
  course: string;
  onPress: () => void;
}

export function ResumeCard({label, lesson, course, onPress}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Stack row>
        <Stack fill gap={4}>
          <Text variant="label" tone="onFill">
            {label}
          </Text>
          <Text variant="heading" tone="onFill">
            {lesson}
          </Text>
          <Text variant="caption" tone="onFill">
            {course}
          </Text>
        </Stack>
        <View style={styles.go}>
          <Icon name="arrow-right" size={26} tone="onFill" />
        </View>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {padding: 18, borderColor: colors.primaryFill, backgroundColor: colors.primaryDeep},
  go: {padding: 12, borderRadius: 18, backgroundColor: colors.primaryFill},
}));
