import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_SEARCH_LENGTH } from '#rules/limits.js';
import { spacing } from '../../constants';
import { IconButton, Input, Row, Stack } from '../common';
import { EndDot } from './EndDot';

const DOTS = {
  pickup: () => <EndDot end="pickup" />,
  stop: () => <EndDot end="stop" />,
  drop: () => <EndDot end="drop" />,
};

/** `typed` is null until the rider types, and the field then shows the place that it holds. */
export function EndField({ end, place, typed, active, onType, ...props }) {
  const { t } = useTranslation();
  const value = typed ?? place?.address ?? '';
  const clear = (
    <IconButton
      icon={X}
      variant="plain"
      label={t('search.clear')}
      onPress={() => onType('')}
      style={styles.clear}
    />
  );
  return (
    <Input
      hideLabel
      icon={DOTS[end]}
      label={t(`search.${end}`)}
      placeholder={t(`search.${end}Prompt`)}
      value={value}
      right={active && value !== '' ? clear : null}
      maxLength={MAX_SEARCH_LENGTH}
      selectTextOnFocus
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={onType}
      {...props}
    />
  );
}

export function EndFields({ swappable, onSwap, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={[styles.fields, swappable && styles.besideSwap]}>
      <Stack gap="sm" grow>
        {children}
      </Stack>
      {swappable && (
        <IconButton
          icon={ArrowUpDown}
          variant="plain"
          label={t('search.swap')}
          disabled={!onSwap}
          onPress={onSwap}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  besideSwap: { paddingRight: spacing.xs },
  clear: { marginRight: -spacing.md },
});
