import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { createDraft } from '../services/draft';
import { useServices } from './services';

/** Props for the text field that edits a session's 'subject' or 'note'. It saves by itself. */
export function useDraft(session, field) {
  const { library, clock, appState } = useServices();
  const { id } = session;
  const draft = useMemo(() => {
    // Only a session that has been deleted refuses, and its text may go with it.
    const save = (text) => library.describe(id, { [field]: text }).catch(() => {});
    return createDraft({ clock, appState, save });
  }, [clock, appState, library, id, field]);
  useFocusEffect(useCallback(() => draft.guard(), [draft]));
  const text = useStore(draft.state, (s) => s.text);
  return { value: text ?? session[field], onChangeText: draft.type, onBlur: draft.finish };
}
