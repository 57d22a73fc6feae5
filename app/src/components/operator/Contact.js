import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { openLink } from '../../lib/openLink';
import { dotted, personName } from '../../utils/desk';
import { spacedPhone } from '../../utils/phone';
import { IconButton, Row, Stack, Text } from '../common';

/** A tablet cannot dial, and the number is on show anyway. */
export const dial = ({ phone }) => openLink(`tel:${phone}`).catch(() => {});

/** The arguments of `navigate` that start a thread with somebody. */
export const writeRoute = (person, tripId) => [
  'NewThread',
  { userId: person.id, to: personName(person), tripId: tripId ?? undefined },
];

export function CallButton({ person }) {
  const { t } = useTranslation();
  if (!person.phone) return null;
  return (
    <IconButton
      icon={Phone}
      variant="quiet"
      label={t('operate.call', { name: person.name })}
      onPress={() => dial(person)}
    />
  );
}

/** Who somebody is, and the ways to reach them. One with no `id` has no account to write to. */
export function Contact({ person, role, tripId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = personName(person);
  return (
    <Row gap="sm">
      <Stack gap="none" grow>
        <Text variant="strong">{name}</Text>
        <Text selectable variant="small" color="textMuted">
          {dotted(role, spacedPhone(person.phone))}
        </Text>
        {person.name && person.email ? (
          <Text selectable variant="small" color="textMuted">
            {person.email}
          </Text>
        ) : null}
      </Stack>
      <CallButton person={person} />
      {person.id && (
        <IconButton
          icon={Mail}
          variant="quiet"
          label={t('operate.writeTo', { name })}
          onPress={() => navigation.navigate(...writeRoute(person, tripId))}
        />
      )}
    </Row>
  );
}
