import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {groupDigits} from '../../models/money';
import {LARGEST_SHEET_MB, MOST_SHEET_ROWS} from '../../models/sheets';
import {makeStyles, useTheme} from '../context/ThemeContext';
import type {DocumentPicker, PickedDocument} from '../device/documents';
import type {Upload} from '../services/uploadsApi';
import {failureText} from '../utils/failureText';
import {refusalOf} from '../utils/refusalOf';
import {tint} from '../utils/theme';
import {Notice} from './EventCard';
import {IconTile} from './Icon';
import {Meter} from './Meter';
import {Text} from './Text';
import {Touchable} from './Touchable';

const limits = {size: LARGEST_SHEET_MB, rows: groupDigits(MOST_SHEET_ROWS)};

interface Props {
  documents: DocumentPicker;
  upload: (upload: Upload, name: string) => Promise<{data?: {id: string}; error?: unknown}>;
  onRead: (id: string) => void;
}

/** The dashed box that takes a file, sends it and says why it was refused. */
export function FileBox({documents, upload, onRead}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const [sending, setSending] = useState<PickedDocument>();
  const [share, setShare] = useState(0);
  const [failure, setFailure] = useState<{text: string; retry?: () => unknown}>();

  async function send(picked: PickedDocument): Promise<void> {
    if ((picked.size ?? 0) > LARGEST_SHEET_MB * 2 ** 20) {
      return setFailure({text: t('imports.tooLarge', limits)});
    }
    setFailure(undefined);
    setShare(0);
    setSending(picked);
    const {data, error} = await upload({file: picked.file, onProgress: setShare}, picked.name);
    setSending(undefined);
    if (data) {
      return onRead(data.id);
    }
    setFailure({
      text: failureText(error),
      retry: refusalOf(error) ? undefined : () => send(picked),
    });
  }

  function choose(): void {
    documents.pickSheet().then(
      picked => picked && send(picked),
      () => setFailure({text: t('imports.noPicker')}),
    );
  }

  return (
    <>
      {sending ? (
        <View role="status" style={styles.box}>
          <ActivityIndicator size="large" color={colors.primary} />
          <Text center variant="strong" numberOfLines={2}>
            {sending.name}
          </Text>
          <View style={styles.meter}>
            <Meter share={share} tone="primary" />
          </View>
          <Text center variant="caption">
            {share < 1
              ? t('imports.sending', {percent: Math.round(share * 100)})
              : t('imports.reading')}
          </Text>
        </View>
      ) : (
        <Touchable onPress={choose} style={styles.box}>
          <IconTile name="file-upload-outline" size={64} />
          <Text center variant="heading" tone="primary">
            {t('imports.choose')}
          </Text>
          <Text center variant="caption">
            {t('imports.limits', limits)}
          </Text>
        </Touchable>
      )}
      {failure && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          text={failure.text}
          action={failure.retry && {label: t('common.retry'), onPress: failure.retry}}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(theme => ({
  box: {
    minHeight: 180,
    padding: 20,
    gap: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.colors.primary,
    backgroundColor: tint(theme, 'primary'),
  },
  meter: {width: '70%'},
}));
