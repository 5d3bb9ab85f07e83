import ISO6391 from 'iso-639-1';

/** Returns "English" for "en-GB", and the subtag itself when it has no name. */
export function getLanguageName(languageTag) {
  const [subtag] = languageTag.toLowerCase().split('-');
  return ISO6391.getName(subtag) || subtag.toUpperCase();
}
