// A validator takes a value and returns whether it is valid.

export const isString = value => typeof value === 'string';
export const isBoolean = value => typeof value === 'boolean';
export const isCount = value => Number.isSafeInteger(value) && value >= 0;
export const isFraction = value =>
  Number.isFinite(value) && value >= 0 && value <= 1;

// These functions return a validator.

export function isOneOf(allowedValues) {
  return value => allowedValues.includes(value);
}

export function isNullOr(isValid) {
  return value => value === null || isValid(value);
}

export function isArrayOf(isValidItem) {
  return value => Array.isArray(value) && value.every(isValidItem);
}

export function hasFields(validatorByName) {
  return value =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries(validatorByName).every(([name, isValid]) =>
      isValid(value[name]),
    );
}
