/** Returns the input props that make the return key focus field `name`. */
export function getNextFieldProps(form, name) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
