import { create } from 'zustand';
import { onSignOut } from './session';

/** What was typed in each conversation and not sent, so that leaving it loses nothing. */
export const useUnsent = create(() => ({}));

export const editUnsent = (conversationId, edit) =>
  useUnsent.setState((texts) => ({ [conversationId]: edit(texts[conversationId] ?? '') }));

onSignOut(() => useUnsent.setState({}, true));
