import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '../../lib/connection';
import { queryClient, refetch } from '../../lib/queryClient';
import { finishSignOut, signOutOnServer } from '../../lib/signOut';
import { staleOn } from '../../lib/staleness';
import * as account from '../../services/account';
import { endSession, finishRoleChoice, updateSessionUser, startSession } from '../../store/session';
import { useWrite } from '../common/useWrite';

export const meKey = ['me'];
staleOn(['account'], meKey);

export const useRequestCode = () => useMutation({ mutationFn: account.requestCode });

export const useVerifyCode = (email) =>
  useMutation({
    async mutationFn(code) {
      // Told any later, the server would forget the push token of the new session.
      await finishSignOut();
      return account.verifyCode(email, code);
    },
    onSuccess: startSession,
  });

function rememberUser(user) {
  // A read that left before the change would otherwise undo it, so it starts over.
  queryClient.cancelQueries({ queryKey: meKey });
  refetch(meKey);
  return updateSessionUser(user);
}

const useUserChange = (mutationFn) => useWrite(mutationFn, { onSuccess: rememberUser });

export const useUpdateProfile = () => useUserChange(account.changeProfile);
export const useGivePapers = () => useUserChange(account.givePapers);
export const useWithdrawApplication = () => useUserChange(account.withdrawApplication);

export function useApplyToDrive() {
  const profile = useUpdateProfile();
  async function apply({ name, phone, ...application }) {
    await profile.mutateAsync({ name, phone });
    return account.applyToDrive(application);
  }
  return useWrite(apply, {
    onSuccess: (user) => Promise.all([rememberUser(user), finishRoleChoice()]),
  });
}

export const useSignOut = () => useMutation({ mutationFn: () => endSession(signOutOnServer) });

/** Finishes a sign-out that was made with no signal, whenever the server is in reach again. */
export function useLateSignOut() {
  const online = useOnline();
  useEffect(() => {
    if (online) finishSignOut().catch(() => {});
  }, [online]);
}

export const useDeleteAccount = () =>
  useWrite(account.eraseAccount, { onSuccess: () => endSession() });

/** Keeps the session's user in step with the server, as when a driver is approved. */
export function useFreshUser(refetchInterval) {
  useQuery({
    queryKey: meKey,
    queryFn: async ({ signal }) => {
      const user = await account.fetchMe(signal);
      await updateSessionUser(user);
      return user;
    },
    refetchInterval,
  });
}

/** The region in use and the company's details, which a driver also needs offline. */
export const useService = (options) =>
  useQuery({
    queryKey: ['service'],
    queryFn: account.fetchService,
    staleTime: 60_000,
    gcTime: Infinity,
    meta: { persist: true },
    ...options,
  });
