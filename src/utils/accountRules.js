// react-hook-form rules that match the server's account schemas.

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
const MAX_DISPLAY_NAME_LENGTH = 100;
const MAX_PASSWORD_LENGTH = 256;

export const MIN_PASSWORD_LENGTH = 8;

export function getEmailRules(t) {
  return {
    required: t('auth:rules.emailRequired'),
    pattern: { value: EMAIL_PATTERN, message: t('auth:rules.emailInvalid') },
  };
}

export function getDisplayNameRules(t) {
  return {
    validate: value => value.trim() !== '' || t('auth:rules.nameRequired'),
    maxLength: {
      value: MAX_DISPLAY_NAME_LENGTH,
      message: t('auth:rules.tooLong', { count: MAX_DISPLAY_NAME_LENGTH }),
    },
  };
}

export function getCurrentPasswordRules(t) {
  return { required: t('auth:rules.passwordRequired') };
}

export function getNewPasswordRules(t) {
  const tooShortMessage = t('auth:rules.tooShort', {
    count: MIN_PASSWORD_LENGTH,
  });
  return {
    required: tooShortMessage,
    minLength: { value: MIN_PASSWORD_LENGTH, message: tooShortMessage },
    maxLength: {
      value: MAX_PASSWORD_LENGTH,
      message: t('auth:rules.tooLong', { count: MAX_PASSWORD_LENGTH }),
    },
  };
}
