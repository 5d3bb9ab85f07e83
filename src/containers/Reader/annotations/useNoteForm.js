import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { useToast } from '../../../components/useToast';
import { useServices } from '../../../ServicesContext';
import { useAnnotationActions } from '../../../store/annotations';

/**
 * Edits an annotation's note. The text is also saved when the app leaves the
 * foreground and when the editor unmounts, as it does when the loan expires.
 */
export function useNoteForm({ id, titleId, note }) {
  const { appState } = useServices();
  const { showError } = useToast();
  const { updateAnnotation, removeAnnotation } = useAnnotationActions(titleId);
  const { control, getValues, setFocus } = useForm({
    defaultValues: { note: note ?? '' },
  });
  const savedNoteRef = useRef(note ?? '');

  async function saveNote() {
    const draft = getValues('note');
    if (draft !== savedNoteRef.current) {
      await updateAnnotation(id, { note: draft.trim() || null });
      savedNoteRef.current = draft;
    }
  }

  async function deleteAnnotation() {
    await removeAnnotation(id);
    savedNoteRef.current = getValues('note');
  }

  const saveDraft = useEffectEvent(() => saveNote().catch(showError));

  useEffect(() => {
    const unsubscribe = appState.onChange(() => saveDraft());
    return () => {
      unsubscribe();
      saveDraft();
    };
  }, [appState]);

  return {
    control,
    hasNote: () => getValues('note').trim() !== '',
    focusNote: () => setFocus('note'),
    saveNote,
    saveColour: colour => updateAnnotation(id, { colour }),
    deleteAnnotation,
  };
}
