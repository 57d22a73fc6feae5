import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '../lib/connection';
import { keys, queryClient, refetch } from '../lib/queryClient';
import { finishSignOut, signOutOnServer } from '../lib/signOut';
import * as account from '../services/account';
import { endSession, finishRoleChoice, setUser, startSession } from '../store/session';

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
  queryClient.cancelQueries({ queryKey: keys.me });
  refetch(keys.me);
  return setUser(user);
}

const useUserChange = (mutationFn) => useMutation({ mutationFn, onSuccess: rememberUser });

export const useUpdateProfile = () => useUserChange(account.changeProfile);
export const useWithdrawApplication = () => useUserChange(account.withdrawApplication);

export const useApplyToDrive = () =>
  useMutation({
    mutationFn: account.applyToDrive,
    onSuccess: (user) => Promise.all([rememberUser(user), finishRoleChoice()]),
  });

export const useSignOut = () => useMutation({ mutationFn: () => endSession(signOutOnServer) });

/** Finishes a sign-out that was made with no signal, whenever the server is in reach again. */
export function useLateSignOut() {
  const online = useOnline();
  useEffect(() => {
    if (online) finishSignOut().catch(() => {});
  }, [online]);
}

export const useDeleteAccount = () =>
  useMutation({ mutationFn: account.deleteAccount, onSuccess: () => endSession() });

/** Keeps the session's user in step with the server, as when a driver is approved. */
export function useFreshUser(refetchInterval) {
  useQuery({
    queryKey: keys.me,
    queryFn: async ({ signal }) => {
      const user = await account.fetchMe(signal);
      await setUser(user);
      return user;
    },
    refetchInterval,
  });
}

/** The region in use and the company's details, which a driver also needs offline. */
export const useService = () =>
  useQuery({
    queryKey: keys.service,
    queryFn: account.fetchService,
    staleTime: 60_000,
    gcTime: Infinity,
    meta: { persist: true },
  });
