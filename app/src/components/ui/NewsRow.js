import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { IconButton, IconDisc, Row, Stack, Text, Touchable } from '../common';

/** A piece of news that can be opened or put away. */
export function NewsRow({ icon, tone, title, body, dismissLabel, onPress, onDismiss, ...row }) {
  return (
    <Row gap="none" {...row}>
      <Touchable meaning={title} onPress={onPress} style={styles.content}>
        <IconDisc icon={icon} tone={tone} />
        <Stack gap="none" grow>
          <Text variant="buttonSmall">{title}</Text>
          {body ? (
            <Text variant="small" color="textMuted" numberOfLines={3}>
              {body}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      <IconButton
        icon={X}
        variant="plain"
        label={dismissLabel}
        onPress={onDismiss}
        style={styles.dismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  dismiss: { marginRight: spacing.xs },
});
