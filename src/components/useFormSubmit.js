import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';
import { useErrorMessage } from './useErrorMessage';

/**
 * Submits a react-hook-form `form` to `onSubmit`. A field that the server
 * rejects gets its own error; any other failure becomes `errorMessage`.
 */
export function useFormSubmit(form, onSubmit) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldNames = Object.keys(error.fields ?? {}).filter(
        name => name in values,
      );
      for (const name of fieldNames) {
        form.setError(
          name,
          { message: t('invalidField') },
          { shouldFocus: true },
        );
      }
      if (fieldNames.length === 0) {
        form.setError('root', { message: getErrorMessage(error) });
      }
    }
  }

  const { run, isBusy } = useAsyncAction(() =>
    form.handleSubmit(submitValues)(),
  );

  return {
    submitForm: run,
    isSubmitting: isBusy,
    errorMessage: form.formState.errors.root?.message,
  };
}
