import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {COMMISSION_PERCENT} from '../../../../models/referrals';
import {Button, Card, IconButton, Sheet, Stack, Text, useNarrow} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';
import {useCopy} from '../../../hooks/useCopy';
import {tint} from '../../../utils/theme';
import {Invitation} from './Invitation';

export function CodeCard({code}: {code: string}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'referrals'});
  const styles = useStyles();
  const copy = useCopy();
  const narrow = useNarrow();
  const [sharing, setSharing] = useState(false);
  return (
    <Card label={t('yourCode')}>
      <Stack row wrap gap={8}>
        <Text selectable variant={narrow ? 'heading' : 'total'} style={styles.code}>
          {code}
        </Text>
        <View style={styles.copy}>
          <IconButton
            icon="content-copy"
            size={22}
            tone="primary"
            label={t('copyCode')}
            onPress={() => copy(code)}
          />
        </View>
        <Button small label={t('share')} onPress={() => setSharing(true)} />
      </Stack>
      <Text variant="caption" tone="muted">
        {t('reward', {percent: COMMISSION_PERCENT})}
      </Text>
      <Sheet visible={sharing} title={t('invite.title')} onClose={() => setSharing(false)}>
        <Invitation code={code} />
      </Sheet>
    </Card>
  );
}

const useStyles = makeStyles(theme => ({
  code: {flexGrow: 1, letterSpacing: 1.5},
  copy: {borderRadius: 14, backgroundColor: tint(theme, 'primary')},
}));
