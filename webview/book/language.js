const LANGUAGE_TAG = /^(?!und\b)[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?\b/i;
const RIGHT_TO_LEFT_LANGUAGE = /^(ar|ckb|dv|fa|he|ps|sd|ug|ur|yi)\b(?!-latn)/i;

/** Returns the language, script and region of `value` as a tag that Intl accepts, or null. */
export function parseLanguage(value) {
  return (
    LANGUAGE_TAG.exec(value?.trim().replaceAll('_', '-') ?? '')?.[0] ?? null
  );
}

export function getElementLanguage(element) {
  const owner = element.closest('[*|lang]');
  return parseLanguage(
    owner?.getAttribute('xml:lang') ?? owner?.getAttribute('lang'),
  );
}

export function getLanguageDirection(language) {
  return RIGHT_TO_LEFT_LANGUAGE.test(language ?? '') ? 'rtl' : 'ltr';
}
