import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { contactDetails } from '#rules/schemas/account.js';
import { AccountActions } from '../../components/account/AccountActions';
import { AccountLanguage } from '../../components/account/AccountLanguage';
import { ContactFields } from '../../components/account/ContactFields';
import {
  Avatar,
  Button,
  Divider,
  ErrorNotice,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/common';
import { LeaveGuard } from '../../components/ui/LeaveGuard';
import { useUpdateProfile } from '../../hooks/account/useAccount';
import { useZodForm } from '../../hooks/common/useZodForm';
import { useUser } from '../../store/session';
import { spacedPhone } from '../../utils/phone';

const formValues = ({ name, phone }) => ({ name, phone: spacedPhone(phone) });

const orBlank = (field) => z.preprocess((typed) => typed?.trim() || undefined, field.optional());

/** What has not been given yet may stay blank. What has been given cannot be blanked. */
function schemaFor(user) {
  const fields = Object.entries(contactDetails.shape);
  return z.object(
    Object.fromEntries(fields.map(([name, field]) => [name, user[name] ? field : orBlank(field)])),
  );
}

export function OwnProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const form = useZodForm(schemaFor(user), formValues(user));
  const update = useUpdateProfile();
  const { isDirty } = form.formState;
  const save = form.handleSubmit((contact) =>
    update.mutate(contact, {
      onSuccess: (saved) => form.reset(formValues(saved)),
      onError: form.showRefusal,
    }),
  );

  return (
    <Screen title={t('menu.Profile')} leading="close">
      <Row gap="lg">
        <Avatar name={user.name} size={64} />
        <Stack gap="none" grow>
          <Text variant="heading">{user.name || t(`role.${user.role}`)}</Text>
          <Text color="textMuted">{user.email}</Text>
        </Stack>
      </Row>
      <ContactFields control={form.control} />
      <ErrorNotice error={update.error} />
      {isDirty && <Button label={t('controls.save')} loading={update.isPending} onPress={save} />}
      {!isDirty && update.isSuccess && <Notice tone="success">{t('profile.saved')}</Notice>}
      <Stack gap="xs">
        <Text variant="smallStrong" color="textMuted">
          {t('language.label')}
        </Text>
        <AccountLanguage />
      </Stack>
      <Divider />
      <AccountActions onApply={() => navigation.navigate('DriverApplication')} />
      <LeaveGuard when={isDirty} />
    </Screen>
  );
}
