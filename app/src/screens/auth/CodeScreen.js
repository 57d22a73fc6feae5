import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, CODE_LIFE } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { CodeBoxes } from '../../components/account/CodeBoxes';
import { Button, ErrorNotice, Notice, Screen, Stack, Text } from '../../components/common';
import { useRequestCode, useVerifyCode } from '../../hooks/account/useAccount';
import { preloadHome } from '../../navigation/loadAreas';
import { formatCountdown } from '../../utils/format';

const RESEND_AFTER_S = 30;

export function CodeScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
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
  const check = (digits) =>
    verify.mutate(digits, { onError: (error) => error.refused && setCode('') });

  function type(digits) {
    if (verify.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) check(digits);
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
      <CodeBoxes
        label={t('code.label')}
        value={code}
        onChange={type}
        invalid={Boolean(verify.error?.refused)}
      />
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
    </Screen>
  );
}
