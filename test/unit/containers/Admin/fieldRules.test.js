import openApi from '../../../../server/openapi.json';
import {
  CATEGORY_LIMITS,
  EVENT_LIMITS,
  REWARD_LIMITS,
  TITLE_LIMITS,
} from '../../../../src/containers/Admin/editor/fieldLimits';
import {
  getIntegerRules,
  getTextRules,
} from '../../../../src/containers/Admin/editor/fieldRules';
import { createI18n } from '../../../../src/i18n';

const { t } = createI18n();

describe('field limits', () => {
  it.each([
    ['TitleCreate', TITLE_LIMITS],
    ['CategoryCreate', CATEGORY_LIMITS],
    ['EventCreate', EVENT_LIMITS],
    ['RewardCreate', REWARD_LIMITS],
  ])("match the server's %s schema", (schemaName, limits) => {
    const { properties } = openApi.components.schemas[schemaName];

    // A nullable property has its limits in its first alternative.
    const serverLimits = Object.entries(properties).map(([name, property]) => [
      name,
      property.anyOf?.[0] ?? property,
    ]);

    expect(Object.fromEntries(serverLimits)).toMatchObject(limits);
  });
});

describe('getIntegerRules', () => {
  const limits = { minimum: 0, maximum: 500 };

  it.each(['0', '500', ' 12 '])('accepts "%s"', text => {
    expect(getIntegerRules(t, limits).validate(text)).toBe(true);
  });

  it.each(['', ' ', '501', '-1', '1.5', '1,5', '1e2', 'ten'])(
    'refuses "%s"',
    text => {
      expect(getIntegerRules(t, limits).validate(text)).toBe('Enter 0 to 500');
    },
  );

  it('accepts an empty optional field', () => {
    const { validate } = getIntegerRules(t, limits, { isOptional: true });

    expect(validate('')).toBe(true);
  });
});

describe('getTextRules', () => {
  it('refuses whitespace in a required field', () => {
    const { validate } = getTextRules(t, { maxLength: 10 }, 'Enter a name');

    expect(validate('  ')).toBe('Enter a name');
  });
});
