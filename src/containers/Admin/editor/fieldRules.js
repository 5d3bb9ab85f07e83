// react-hook-form rules for the limits in fieldLimits.js.

const INTEGER_PATTERN = /^\d+$/;

/** The field is optional unless it has a `requiredMessage`. */
export function getTextRules(t, { maxLength }, requiredMessage) {
  return {
    validate: text => !requiredMessage || text.trim() !== '' || requiredMessage,
    maxLength: {
      value: maxLength,
      message: t('admin:editor.tooLong', { maxLength }),
    },
  };
}

export function getIntegerRules(t, { minimum, maximum }, { isOptional } = {}) {
  function isValid(text) {
    if (text === '') {
      return isOptional;
    }
    const value = Number(text);
    return INTEGER_PATTERN.test(text) && value >= minimum && value <= maximum;
  }

  return {
    validate: text =>
      isValid(text.trim()) ||
      t('admin:editor.outOfRange', { minimum, maximum }),
  };
}
