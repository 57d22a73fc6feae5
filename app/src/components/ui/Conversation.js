import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '#rules/limits.js';
import { refusalText } from '#rules/refusals/index.js';
import { colors, radius, sizes, spacing } from '../../constants';
import { editUnsent, useUnsent } from '../../store/unsent';
import { formatDateTime } from '../../utils/format';
import { BottomBar, ErrorNotice, IconButton, Input, Row, Text } from '../common';

const LINE_CHARACTERS = 28;
const MAX_LINES = 4;

function Bubble({ message: { body, sentAt, mine, author } }) {
  return (
    <View style={[styles.message, mine && styles.right]}>
      <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
        <Text selectable color={mine ? 'onBrand' : 'text'}>
          {body}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {[author, formatDateTime(sentAt)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function MessageList({ messages, empty }) {
  const list = useRef(null);
  const showLatest = () => list.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={list}
      role="log"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      onContentSizeChange={showLatest}
      onLayout={showLatest}
    >
      {messages.length === 0 && empty}
      {messages.map((message) => (
        <Bubble key={message.id} message={message} />
      ))}
    </ScrollView>
  );
}

/** `send` is the write of a `{ body }`. The text stays, even if the screen is left, until `dropSent`. */
export function Composer({ conversationId, send, above }) {
  const { t, i18n } = useTranslation();
  const text = useUnsent((texts) => texts[conversationId] ?? '');
  const tooLong = text.trim().length > MAX_MESSAGE_LENGTH;
  const lines = Math.max(text.split('\n').length, Math.ceil(text.length / LINE_CHARACTERS));

  return (
    <BottomBar above={above}>
      <ErrorNotice error={send.error} />
      <Row gap="sm" top>
        <Input
          hideLabel
          multiline
          rows={Math.min(lines, MAX_LINES)}
          label={t('controls.message')}
          placeholder={t('controls.writeMessage')}
          value={text}
          onChangeText={(typed) => editUnsent(conversationId, () => typed)}
          error={tooLong ? refusalText('message_too_long', i18n.language) : undefined}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          variant="brand"
          label={t('controls.send')}
          disabled={tooLong || send.isPending || !text.trim()}
          onPress={() => send.mutate({ body: text.trim() })}
          style={styles.send}
        />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  message: { gap: spacing.xs, alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: 20,
  },
  mine: { backgroundColor: colors.brand, borderBottomRightRadius: radius.sm / 2 },
  theirs: { backgroundColor: colors.fill, borderBottomLeftRadius: radius.sm / 2 },
  field: { flex: 1 },
  input: { minHeight: sizes.input - 2 * sizes.outline, maxHeight: 140, paddingVertical: 14 },
  send: { width: sizes.input, height: sizes.input },
});
