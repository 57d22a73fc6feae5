import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { travellerOf } from '#rules/party.js';
import { IconButton, Text } from '../../components/common';
import { colors, sizes, spacing } from '../../constants';
import { useService } from '../../hooks/account/useAccount';
import { useDriverTrip } from '../../hooks/driver/useDriving';
import { fitName, LINE_HEIGHT } from '../../utils/nameSign';

/** The app stays upright, so the name lies along the long side, for a phone held sideways. */
export function NameSignScreen({ navigation, route }) {
  const { t } = useTranslation();
  const trip = useDriverTrip(route.params.tripId).data;
  const company = useService().data?.company.name ?? t('appName');
  const screen = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const upright = screen.height > screen.width;
  const width = Math.max(screen.width, screen.height) - 2 * (top + sizes.touch);
  const height = Math.min(screen.width, screen.height) - 2 * spacing.huge;
  const name = (trip && travellerOf(trip)?.name) || company;
  const { lines, fontSize } = fitName(name, { width, height });
  return (
    <View style={styles.screen}>
      <StatusBar hidden />
      <View style={[styles.sign, { width }, upright && styles.turned]}>
        <Text
          role="heading"
          variant="display"
          center
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
        >
          {lines.join('\n')}
        </Text>
        <Text variant="title" color="brand" center allowFontScaling={false}>
          {company}
        </Text>
      </View>
      <IconButton
        icon={X}
        variant="quiet"
        label={t('controls.close')}
        onPress={navigation.goBack}
        style={[styles.close, { top: top + spacing.md }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.ground,
  },
  sign: { gap: spacing.sm },
  turned: { transform: [{ rotate: '90deg' }] },
  close: { position: 'absolute', left: spacing.md },
});
