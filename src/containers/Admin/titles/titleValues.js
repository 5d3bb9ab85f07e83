const NEW_TITLE = {
  format: null,
  title: '',
  author: '',
  publisher: '',
  description: '',
  categoryId: null,
  levels: [],
  unlimitedCopies: false,
  copiesTotal: 1,
  loanDays: 14,
  language: null,
  publicationYear: null,
  isbn: null,
};

// `format` is set once the title has a file.
const REQUIRED_FIELD_NAMES = ['format', 'title', 'categoryId'];

export function getFormValues(title = NEW_TITLE) {
  return {
    format: title.format,
    title: title.title,
    author: title.author,
    publisher: title.publisher,
    description: title.description,
    categoryId: title.categoryId,
    levels: title.levels,
    unlimitedCopies: title.unlimitedCopies,
    copiesTotal: String(title.copiesTotal),
    loanDays: String(title.loanDays),
    language: title.language,
    publicationYear: String(title.publicationYear ?? ''),
    isbn: title.isbn ?? '',
  };
}

export function getRequestFields(values) {
  return {
    title: values.title,
    author: values.author,
    publisher: values.publisher,
    description: values.description,
    categoryId: values.categoryId,
    levels: values.levels,
    unlimitedCopies: values.unlimitedCopies,
    // The field is hidden, and so not validated, while copies are unlimited.
    ...(!values.unlimitedCopies && { copiesTotal: Number(values.copiesTotal) }),
    loanDays: Number(values.loanDays),
    language: values.language,
    publicationYear: Number(values.publicationYear) || null,
    isbn: values.isbn.trim() || null,
  };
}

export function findPublishingErrors(values, t) {
  return REQUIRED_FIELD_NAMES.filter(name => !values[name]?.trim()).map(
    name => ({
      name,
      message: t(`admin:title.required.${name}`),
    }),
  );
}
