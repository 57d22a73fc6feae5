import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newThread } from '#rules/schemas/messages.js';
import { TripChoice } from '../../components/account/TripChoice';
import { BottomBar, Button, ErrorNotice, Field, Screen } from '../../components/common';
import { LeaveGuard } from '../../components/ui/LeaveGuard';
import { useStartThread } from '../../hooks/support/useSupport';
import { useZodForm } from '../../hooks/common/useZodForm';

export function NewThreadScreen({ navigation, route }) {
  const { t } = useTranslation();
  // An operator comes here with the person to write to.
  const { userId, to, tripId = null } = route.params ?? {};
  const form = useZodForm(newThread, {
    userId,
    subject: '',
    tripId,
    body: '',
  });
  const { field: trip } = useController({ control: form.control, name: 'tripId' });
  const start = useStartThread();
  const send = form.handleSubmit((thread) => start.mutate(thread, { onError: form.showRefusal }));

  const threadId = start.data?.id;
  useEffect(() => {
    if (threadId) navigation.replace('Thread', { threadId });
  }, [navigation, threadId]);

  return (
    <Screen
      title={t('support.write')}
      subtitle={to}
      footer={
        <BottomBar above={<ErrorNotice error={start.error} />}>
          <Button label={t('controls.send')} loading={start.isPending} onPress={send} />
        </BottomBar>
      }
    >
      <Field control={form.control} name="subject" label={t('support.subject')} />
      {!userId && <TripChoice value={trip.value} onChange={trip.onChange} />}
      <Field multiline rows={6} control={form.control} name="body" label={t('controls.message')} />
      <LeaveGuard when={form.formState.isDirty && !threadId} />
    </Screen>
  );
}
