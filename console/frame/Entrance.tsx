import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions} from 'react-native';
import {formatPhone} from '../../models/fields';
import {Badge, Button, EmptyState, Mark, Notice, Screen, Stack, Text} from '../../src/components';
import {makeStyles} from '../../src/context/ThemeContext';
import {useOtherLanguage} from '../../src/hooks/useOtherLanguage';
import {useAppDispatch, useAppSelector} from '../../src/hooks/useStore';
import {SignInForm} from '../../src/screens/auth/components/SignInForm';
import {signOut} from '../../src/services/authApi';

const SIDE_BY_SIDE = 820;

/** All that anyone but an operator gets to see. */
export function Entrance(): ReactElement {
  const {t} = useTranslation(['translation', 'console']);
  const styles = useStyles();
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE;
  const {user, expired} = useAppSelector(state => state.session);
  const otherLanguage = useOtherLanguage();
  return (
    <Screen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={wide && styles.halves}>
        <Stack fill={wide} align="center" justify="center" gap={10} style={styles.brand}>
          <Mark onFill size={wide ? 112 : 72} />
          <Text variant="display" tone="onFill">
            {t('common.appName')}
          </Text>
          <Badge tone="onFill" icon="shield-check" label={t('console:name')} />
        </Stack>
        <Stack fill={wide} align="center" justify="center" style={styles.side}>
          <Stack style={styles.form}>
            {expired && <Notice icon="clock-alert-outline" tone="gold" text={t('auth.expired')} />}
            {user ? (
              <NotAnOperator phone={user.phone} />
            ) : (
              <>
                <SignInForm />
                <Text center variant="caption" tone="muted">
                  {t('console:operatorsOnly')}
                </Text>
              </>
            )}
            <Button variant="link" {...otherLanguage} />
          </Stack>
        </Stack>
      </ScrollView>
    </Screen>
  );
}

function NotAnOperator({phone}: {phone: string}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'notOperator'});
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon="shield-lock-outline"
      tone="danger"
      title={t('title')}
      message={t('message', {phone: formatPhone(phone)})}
      action={{label: t('otherAccount'), onPress: () => dispatch(signOut())}}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  halves: {flexGrow: 1, flexDirection: 'row'},
  brand: {paddingHorizontal: 24, paddingVertical: 40, backgroundColor: colors.primaryFill},
  side: {padding: 24},
  form: {width: '100%', maxWidth: 400},
}));
