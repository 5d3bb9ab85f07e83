import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { useToast } from '../../../components/useToast';

const RESET_OPTIONS = {
  keepDirtyValues: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

/**
 * A form that follows `savedValues`, which a refresh or an upload can change,
 * except in the fields that the librarian has edited.
 */
export function useEditorForm(savedValues, { isUploading = false } = {}) {
  const navigation = useNavigation();
  const { showMessage } = useToast();
  const form = useForm({ values: savedValues, resetOptions: RESET_OPTIONS });
  const leaveScreen = useLeaveGuard(form.formState.isDirty || isUploading);

  function closeEditor(message) {
    showMessage(message);
    // The librarian may have left while the request was in flight.
    if (navigation.isFocused()) {
      leaveScreen();
    }
  }

  return { form, closeEditor };
}
