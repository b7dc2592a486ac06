import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {layout, type Tone} from '../utils/theme';
import {Button, type Action} from './Button';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Row, type RowContent} from './Row';
import {Text} from './Text';

export function useStrip(tone: Tone): ViewStyle[] {
  return [styles.strip, {borderLeftColor: useTheme().colors[tone]}];
}

interface EventProps extends RowContent {
  onPress?: () => void;
  children?: ReactNode;
}

/** Says where something stands, such as an order or a store. */
export function EventCard({tone = 'primary', children, ...row}: EventProps): ReactElement {
  return (
    <Card style={useStrip(tone)}>
      <Row tone={tone} {...row} />
      {children}
    </Card>
  );
}

interface NoticeProps {
  title?: string;
  text: string;
  icon: IconName;
  tone?: Tone;
  action?: Action;
  style?: ViewStyle;
}

/** The event card's one-line form. */
export function Notice({
  title,
  text,
  icon,
  tone = 'primary',
  action,
  style,
}: NoticeProps): ReactElement {
  return (
    <Card
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[useStrip(tone), styles.notice, style]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.body}>
        <View style={styles.text}>
          {!!title && <Text variant="strong">{title}</Text>}
          <Text variant="chip" weight={400}>
            {text}
          </Text>
        </View>
        {action && <Button small variant="link" {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {borderRadius: 16, borderLeftWidth: 5, paddingVertical: 12},
  notice: {
    minHeight: layout.target,
    paddingVertical: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // The action moves beneath the text rather than squeeze it.
  body: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10},
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 156, gap: 2, paddingVertical: 10},
  action: {maxWidth: '100%', marginLeft: 'auto', marginVertical: -4},
});
