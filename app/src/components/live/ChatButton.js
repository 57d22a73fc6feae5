import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common';

/** Opens a trip's chat, and carries its unread mark. `as` draws it in another shape. */
export function ChatButton({ trip, as: Shape = IconButton, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = trip.unreadMessages;
  return (
    <Shape
      icon={MessageCircle}
      variant="quiet"
      label={count > 0 ? t('chat.unread', { count }) : t('chat.title')}
      dot={count > 0}
      onPress={() => navigation.navigate('Chat', { tripId: trip.id })}
      {...props}
    />
  );
}
