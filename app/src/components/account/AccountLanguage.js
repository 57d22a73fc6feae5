import { useUpdateProfile } from '../../hooks/account/useAccount';
import { ErrorNotice, LanguageSwitch, Stack } from '../common';

/** The language belongs to the account, since notifications are written in it too. */
export function AccountLanguage() {
  const update = useUpdateProfile();
  return (
    <Stack gap="sm">
      <LanguageSwitch onChange={(language) => update.mutate({ language })} />
      <ErrorNotice error={update.error} />
    </Stack>
  );
}
