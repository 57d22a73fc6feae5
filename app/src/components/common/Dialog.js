import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../../constants';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { useGuardedPress } from '../../hooks/common/useGuardedPress';
import { useReduceMotion } from '../../hooks/common/useReduceMotion';
import { useWide } from '../../hooks/common/useWide';
import { useInterrupted } from '../../store/interruption';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { column, Row, Stack } from './Layout';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

function Scrim({ onPress }) {
  const press = useGuardedPress(() => onPress?.());
  return (
    <Pressable
      aria-hidden
      testID="scrim"
      tabIndex={-1}
      onPress={press}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** `covered` hides it from screen readers while another dialog lies over it. */
export function Dialog({ visible, covered, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const wide = useWide();
  const paddingBottom = useBottomInset() + spacing.sm;
  const still = useReduceMotion();
  const interrupted = useInterrupted();
  if (!visible || interrupted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centred]}>
        <Scrim onPress={onClose} />
        <View style={[styles.panel, wide && styles.floating]}>
          <Row style={styles.head}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} variant="quiet" label={t('controls.close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, !footer && { paddingBottom }]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** With `unsaved` text in it, it asks before it closes. */
export function ConfirmDialog({
  body,
  confirmLabel,
  cancelLabel,
  danger,
  loading,
  disabled,
  error,
  unsaved,
  onConfirm,
  onClose,
  children,
  ...dialog
}) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = unsaved ? () => setAsking(true) : onClose;
  return (
    <Dialog {...dialog} covered={asking} onClose={close}>
      {body ? <Text color="textMuted">{body}</Text> : null}
      {children}
      <ErrorNotice error={error} />
      <Stack gap="xs">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'filled'}
          loading={loading}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('controls.cancel')} variant="ghost" onPress={close} />
      </Stack>
      {asking && <DiscardDialog onConfirm={onClose} onClose={() => setAsking(false)} />}
    </Dialog>
  );
}

export function DiscardDialog(props) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      danger
      title={t('leave.title')}
      body={t('leave.body')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.stay')}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  panel: {
    ...column,
    maxHeight: '90%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    ...shadows.lg,
  },
  floating: { maxWidth: 480, borderRadius: radius.sheet },
  head: { padding: spacing.xl, paddingBottom: spacing.sm },
  title: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  body: { gap: spacing.lg, paddingHorizontal: spacing.xl },
});
