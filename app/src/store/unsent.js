import { create } from 'zustand';
import { onSignOut } from './session';

/** What was typed in each conversation and not sent, so that leaving it loses nothing. */
export const useUnsent = create(() => ({}));

export const editUnsent = (conversationId, edit) =>
  useUnsent.setState((texts) => ({ [conversationId]: edit(texts[conversationId] ?? '') }));

/** Whatever was typed while the message travelled is the start of the next one. */
export const dropSent = (conversationId, sent) =>
  editUnsent(conversationId, (text) =>
    text.trimStart().startsWith(sent) ? text.trimStart().slice(sent.length).trimStart() : text,
  );

onSignOut(() => useUnsent.setState({}, true));
