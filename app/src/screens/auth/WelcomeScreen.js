import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refusalText } from '#rules/refusals/index.js';
import {
  Button,
  ErrorNotice,
  Input,
  KeyboardFrame,
  Logo,
  Stack,
  Text,
  Touchable,
} from '../../components/common';
import { RidgeArt } from '../../components/ui/RidgeArt';
import { colors, gradients, radius, shadows, sizes, spacing } from '../../constants';
import { useRequestCode } from '../../hooks/account/useAccount';
import { setLanguage } from '../../i18n';
import { preloadScreens } from '../../navigation/loadAreas';

function LanguagePill({ onChange }) {
  const { t, i18n } = useTranslation();
  const other = i18n.language === 'fr' ? 'en' : 'fr';
  return (
    <Touchable onPress={() => onChange(other)} style={styles.language}>
      <Globe size={sizes.iconSmall} color={colors.onBrand} />
      <Text variant="buttonSmall" color="onBrand" lang={other}>
        {t('language.name', { lng: other })}
      </Text>
    </Touchable>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const focused = useIsFocused();
  const [typed, setTyped] = useState('');
  const request = useRequestCode();
  // The server checks the address: the schemas would add a quarter to the first download.
  const mistyped = Boolean(request.error?.fields?.email);

  function submit() {
    const email = typed.trim().toLowerCase();
    request.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email }),
      onError: ({ body, message }) =>
        body?.codeInInbox && navigation.navigate('Code', { email, notice: message }),
    });
  }

  function type(text) {
    if (request.isError) request.reset();
    setTyped(text);
  }

  function changeLanguage(language) {
    // The server's refusal is in the old language.
    if (request.isError && !mistyped) request.reset();
    setLanguage(language);
  }

  return (
    <LinearGradient colors={gradients.brand} style={styles.ground}>
      {focused && <StatusBar style="light" />}
      <RidgeArt height={Math.max(height * 0.23, width * 0.2)} />
      <KeyboardFrame>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.page,
            { paddingTop: top + spacing.md, paddingBottom: bottom + spacing.xxl },
          ]}
        >
          <LanguagePill onChange={changeLanguage} />
          <Stack gap="xxl" style={styles.centre}>
            <Stack gap="sm" style={styles.brand}>
              <Logo />
              <Text role="heading" variant="display" color="onBrand" center>
                {t('appName')}
              </Text>
              <Text color="onBrand" center>
                {t('welcome.promise')}
              </Text>
            </Stack>
            <Stack gap="lg" style={styles.card}>
              <Input
                value={typed}
                onChangeText={type}
                onFocus={preloadScreens}
                error={mistyped && refusalText('invalid_email', i18n.language)}
                label={t('welcome.email')}
                placeholder={t('welcome.example')}
                icon={Mail}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={() => request.isPending || submit()}
              />
              <ErrorNotice error={!mistyped && request.error} />
              <Button
                sheen
                label={t('controls.continue')}
                loading={request.isPending}
                onPress={submit}
              />
              <Text variant="small" color="textMuted" center>
                {t('welcome.how')}
              </Text>
              <Button
                small
                variant="ghost"
                label={t('privacy.title')}
                onPress={() => navigation.navigate('Privacy')}
                style={styles.privacy}
              />
            </Stack>
          </Stack>
          <View style={styles.ridgeRoom} />
        </ScrollView>
      </KeyboardFrame>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  page: { flexGrow: 1, paddingHorizontal: spacing.xl },
  language: {
    minHeight: sizes.touch,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.brandDark,
  },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
  },
  brand: { alignItems: 'center' },
  card: {
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.ground,
    ...shadows.lg,
  },
  privacy: { marginVertical: -spacing.md },
  ridgeRoom: { flexGrow: 0.9 },
});
