// These match the request schemas in server/openapi.json; a test compares them.

export const TITLE_LIMITS = {
  title: { maxLength: 500 },
  author: { maxLength: 1000 },
  publisher: { maxLength: 300 },
  description: { maxLength: 10_000 },
  isbn: { maxLength: 32 },
  publicationYear: { minimum: 1, maximum: 9999 },
  copiesTotal: { minimum: 1, maximum: 500 },
  loanDays: { minimum: 1, maximum: 365 },
};

export const CATEGORY_LIMITS = {
  name: { maxLength: 100 },
};

export const EVENT_LIMITS = {
  title: { maxLength: 200 },
  venue: { maxLength: 300 },
  body: { maxLength: 10_000 },
};

export const REWARD_LIMITS = {
  name: { maxLength: 200 },
  description: { maxLength: 2000 },
  cost: { minimum: 1, maximum: 1_000_000 },
  stock: { minimum: 0, maximum: 1_000_000 },
};
