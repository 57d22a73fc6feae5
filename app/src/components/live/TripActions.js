import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canMove } from '#rules/tripStates.js';
import { sizes, spacing } from '../../constants';
import { IconDisc, Row, Text, Touchable } from '../common';
import { ChatButton } from './ChatButton';

export function Action({ icon, caption, label = caption, tone = 'neutral', dot, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <IconDisc icon={icon} tone={tone} size={sizes.touch} dot={dot} />
      <Text variant="captionStrong" center>
        {caption}
      </Text>
    </Touchable>
  );
}

export function TripActions({ trip, onShare, onCancel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row top gap="none">
      <ChatButton trip={trip} as={Action} caption={t('chat.title')} tone="brand" />
      <Action icon={Share2} caption={t('share.short')} label={t('share.title')} onPress={onShare} />
      <Action
        icon={LifeBuoy}
        caption={t('controls.support')}
        onPress={() => navigation.navigate('NewThread', { tripId: trip.id })}
      />
      {canMove(trip.status, 'cancelled') && (
        <Action
          icon={X}
          tone="danger"
          caption={t('controls.cancel')}
          label={t('live.cancel')}
          onPress={onCancel}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
