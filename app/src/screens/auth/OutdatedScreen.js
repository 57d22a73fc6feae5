import Constants from 'expo-constants';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { EmptyState, Screen } from '../../components/common';

const update = Platform.select({
  web: () => window.location.reload(),
  ios: () => Linking.openURL(Constants.expoConfig.ios.appStoreUrl),
  android: () => Linking.openURL(Constants.expoConfig.android.playStoreUrl),
});

/** Stands in for the whole app once it is too old for the server. It erases nothing. */
export function OutdatedScreen() {
  const { t } = useTranslation();
  return (
    <Screen leading={null}>
      <EmptyState
        icon={CircleArrowUp}
        title={t('outdated.title')}
        body={t('outdated.body')}
        action={{ label: t('outdated.update'), onPress: update }}
      />
    </Screen>
  );
}
