import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import { useChat } from '../../hooks/live/useChat';
import { useUser } from '../../store/session';
import { authorOf } from '../../utils/chat';
import { dotted } from '../../utils/desk';
import { chatText } from '../../utils/liveTrip';
import { Text, Touchable } from '../common';

/** The other side's latest words, shown in the sheet: "I am outside" should not wait behind a dot. */
export function UnreadMessage({ trip }) {
  const navigation = useNavigation();
  const { id } = useUser();
  const latest = useChat(trip.id).data?.findLast(({ senderId }) => senderId !== id);
  if (!latest) return null;
  const isOtherSide = [trip.driverId, trip.riderId].includes(latest.senderId);
  return (
    <Touchable
      style={styles.bubble}
      onPress={() => navigation.navigate('Chat', { tripId: trip.id })}
    >
      <MessageCircle size={sizes.icon} color={colors.onBrand} />
      <Text variant="buttonSmall" color="onBrand" numberOfLines={2} aria-live="polite">
        {dotted(!isOtherSide && authorOf(latest, trip), chatText(latest))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.brand,
  },
});
