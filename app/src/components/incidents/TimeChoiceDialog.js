import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../booking/DateTimeField';
import { Button, Dialog, ErrorNotice, Text } from '../common';

/**
 * Asks for a time: its children are the likely ones, each a single tap, and "Another time" opens the
 * `field`, whose `hint(time)` says what would follow. `saving` is the write that `onChoose` starts.
 */
export function TimeChoiceDialog({ title, body, field, saving, onChoose, onClose, children }) {
  const { t } = useTranslation();
  const { initial, hint, ...bounds } = field;
  const [typing, setTyping] = useState(!children);
  const [time, setTime] = useState(() => new Date(initial).toISOString());
  return (
    <Dialog visible title={title} onClose={onClose}>
      <Text color="textMuted">{body}</Text>
      {typing ? <DateTimeField {...bounds} value={time} onChange={setTime} /> : children}
      {typing && time && hint ? <Text variant="strong">{hint(time)}</Text> : null}
      <ErrorNotice error={saving.error} />
      {typing ? (
        <Button
          label={t('timeChoice.confirm')}
          disabled={!time}
          loading={saving.isPending}
          onPress={() => onChoose(time)}
        />
      ) : (
        <Button
          variant="ghost"
          label={t('timeChoice.other')}
          loading={saving.isPending}
          onPress={() => setTyping(true)}
        />
      )}
    </Dialog>
  );
}
