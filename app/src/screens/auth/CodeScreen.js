import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BACKUP_CODE_LENGTH, CODE_LENGTH, CODE_LIFE } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { CodeBoxes } from '../../components/account/CodeBoxes';
import { Button, ErrorNotice, Input, Notice, Screen, Stack, Text } from '../../components/common';
import { useRequestCode, useVerifyCode } from '../../hooks/account/useAccount';
import { preloadHome } from '../../navigation/loadAreas';
import { formatCountdown } from '../../utils/format';

const RESEND_AFTER_S = 30;
const TOO_MANY_TRIES = 429;

export function CodeScreen({ route }) {
  const { t } = useTranslation();
  const { email, notice } = route.params;
  const [backup, setBackup] = useState(false);
  const [code, setCode] = useState('');
  const [wait, setWait] = useState(RESEND_AFTER_S);
  const verify = useVerifyCode(email);
  const resend = useRequestCode();

  useEffect(() => preloadHome(), []);
  useEffect(() => {
    const timer = setInterval(() => setWait((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  // A wrong code is cleared for the next try. One that never reached the server is kept.
  function onError({ refused, status }) {
    if (refused) setCode('');
    if (status === TOO_MANY_TRIES) setBackup(true);
  }
  const check = (digits) => verify.mutate(digits, { onError });

  function type(text) {
    const typed = text.replace(/\D/g, '');
    const isBackup = backup || typed.length === BACKUP_CODE_LENGTH;
    const length = isBackup ? BACKUP_CODE_LENGTH : CODE_LENGTH;
    const digits = typed.slice(0, length);
    if (verify.isPending || digits === code) return;
    setBackup(isBackup);
    setCode(digits);
    if (digits.length === length) check(digits);
    else verify.reset();
  }

  function sendAgain() {
    verify.reset();
    setCode('');
    resend.mutate(email, { onSuccess: () => setWait(RESEND_AFTER_S) });
  }

  return (
    <Screen>
      <Stack gap="sm">
        <Text role="heading" variant="title">
          {t('code.title')}
        </Text>
        <Text color="textMuted">{t('code.sentTo', { email, minutes: CODE_LIFE / MINUTE })}</Text>
      </Stack>
      {backup ? (
        <Input
          autoFocus
          inputMode="numeric"
          label={t('code.backup')}
          hint={t('code.backupHint')}
          value={code.match(/.{1,5}/g)?.join('-') ?? ''}
          onChangeText={type}
        />
      ) : (
        <CodeBoxes
          label={t('code.label')}
          value={code}
          onChange={type}
          invalid={Boolean(verify.error?.refused)}
        />
      )}
      {notice && verify.isIdle && resend.isIdle && <Notice>{notice}</Notice>}
      <ErrorNotice error={verify.error ?? resend.error} />
      {resend.isSuccess && verify.isIdle && <Notice tone="success">{t('code.sentAgain')}</Notice>}
      <Button
        label={t('code.signIn')}
        disabled={code.length < CODE_LENGTH}
        loading={verify.isPending}
        onPress={() => check(code)}
      />
      <Button
        small
        variant="ghost"
        label={wait > 0 ? t('code.resendIn', { time: formatCountdown(wait) }) : t('code.resend')}
        disabled={wait > 0}
        loading={resend.isPending}
        onPress={sendAgain}
      />
      {(backup || verify.error?.refused) && (
        <Button
          small
          variant="ghost"
          label={backup ? t('code.useShort') : t('code.useBackup')}
          onPress={() => {
            setCode('');
            setBackup(!backup);
          }}
        />
      )}
    </Screen>
  );
}
