/**
 * Returns a submit handler that calls `onValid` only if `findErrors(values)`,
 * a list of `{ name, message }`, is empty. It serves the rules that apply to
 * publishing but not to a draft.
 */
export function addValidation(form, findErrors, onValid) {
  return async values => {
    const errors = findErrors(values);
    for (const { name, message } of errors) {
      form.setError(name, { message });
    }
    if (errors.length === 0) {
      await onValid(values);
    }
  };
}
