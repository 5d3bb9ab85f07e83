const ORGANIZATION_PATTERN =
  /\b(agency|assembly|association|authority|board|bureau|cent(er|re)|commission|committee|congress|council|court|department|foundation|government|institute|library|ministry|nations|network|office|organi[sz]ation|parliament|service|society|union|unit|university)\b/i;
const SUFFIX_PATTERN = /^(Jr\.?|Sr\.?|II|III|IV)$/;
const PARTICLE_PATTERN = /^(al|bin|da|de|del|della|der|di|du|la|le|van|von)$/i;
const INITIALS_PATTERN = /\s\p{Lu}\.$/u;

function splitWords(text) {
  return text.trim().split(/\s+/);
}

/** Parses "W. E. B. Du Bois" or "Martin Luther King Jr.". */
function parseName(name) {
  if (ORGANIZATION_PATTERN.test(name)) {
    return { family: name };
  }
  const words = splitWords(name);
  const suffix =
    words.length > 1 && SUFFIX_PATTERN.test(words.at(-1))
      ? words.pop()
      : undefined;
  let familyIndex = words.length - 1;
  while (familyIndex > 1 && PARTICLE_PATTERN.test(words[familyIndex - 1])) {
    familyIndex -= 1;
  }
  return {
    given: words.slice(0, familyIndex).join(' ') || undefined,
    family: words.slice(familyIndex).join(' '),
    suffix,
  };
}

/** Splits at commas, but keeps a suffix such as "Jr." with its name. */
function splitAtCommas(text) {
  const parts = [];
  for (const part of text.split(',').map(value => value.trim())) {
    if (parts.length > 0 && SUFFIX_PATTERN.test(part)) {
      parts.push(`${parts.pop()} ${part}`);
    } else if (part) {
      parts.push(part);
    }
  }
  return parts;
}

/** True for the parts of "Peña, Inés"; false for "John Jay, James Madison". */
function isInvertedName(parts) {
  if (
    parts.length !== 2 ||
    parts.some(part => ORGANIZATION_PATTERN.test(part))
  ) {
    return false;
  }
  return (
    parts.some(part => splitWords(part).length === 1) ||
    INITIALS_PATTERN.test(parts[1])
  );
}

function parseNameList(text) {
  const parts = splitAtCommas(text);
  if (isInvertedName(parts)) {
    return [{ family: parts[0], given: parts[1] }];
  }
  return parts.map(parseName);
}

function splitAtConjunctions(text) {
  return ORGANIZATION_PATTERN.test(text) ? [text] : text.split(/\s(?:and|&)\s/);
}

/**
 * Parses a title's free-text author field into `{ family, given, suffix }`
 * names. An organization or a single name has only `family`.
 */
export function parseAuthors(author) {
  return (author ?? '')
    .split(';')
    .flatMap(splitAtConjunctions)
    .flatMap(parseNameList);
}
