import {useNavigation, useRoute} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, Notice, Screen} from '../../components';
import {makeStyles} from '../../context/ThemeContext';
import {welcomeSkipped} from '../../features/sessionSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {Agreement} from './components/Agreement';
import {Hero, Promises} from './components/Hero';
import {ProviderButton} from './components/ProviderButton';
import {SignInForm} from './components/SignInForm';

/** `children` take the place of the usual ways to sign in. */
export function WelcomeScreen({children}: {children?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {name} = useRoute();
  const expired = useAppSelector(state => state.session.expired);
  const scroll = useRef<ScrollView>(null);
  const formTop = useRef(0);
  const overTabs = name !== 'Buyer' && name !== 'Seller';

  // The system only brings the field into view. Its button must clear the keyboard too.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scroll.current?.scrollTo({y: formTop.current}),
    );
    return () => subscription.remove();
  }, []);

  function browse(): void {
    dispatch(welcomeSkipped());
    if (overTabs) {
      navigation.goBack();
    } else if (name === 'Seller') {
      navigation.reset({routes: [{name: 'Buyer'}]});
    }
  }

  return (
    <Screen header={<View style={[styles.statusBar, {height: top}]} />}>
      <ScrollView
        ref={scroll}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}>
        <Hero onBack={overTabs ? browse : undefined} />
        <Promises />
        <View
          onLayout={({nativeEvent}) => (formTop.current = nativeEvent.layout.y)}
          style={[styles.form, {paddingBottom: bottom + 8}]}>
          {expired && <Notice icon="clock-alert-outline" tone="gold" text={t('auth.expired')} />}
          {children ?? <SignInForm alternative={<ProviderButton />} />}
          <Button variant="link" label={t('auth.browseFirst')} onPress={browse} />
          <Agreement />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = makeStyles(({colors}) => ({
  statusBar: {backgroundColor: colors.primaryFill},
  page: {flexGrow: 1},
  form: {flexGrow: 1, paddingHorizontal: 24, paddingTop: 24, gap: 12},
}));
