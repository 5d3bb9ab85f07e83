import { mergeRows } from '../../../../src/store/sync/mergeRows';

const EARLIER = '2027-01-01T10:00:00.000Z';
const LATER = '2027-01-01T11:00:00.000Z';

it.each([
  ['a later unsent edit', LATER, 1, EARLIER, 'local'],
  ['an earlier unsent edit', EARLIER, 1, LATER, 'server'],
  ['a tie', LATER, 1, '2027-01-01T11:00:00.000000Z', 'server'],
  [
    'an acknowledged row whose timestamp was clamped',
    LATER,
    0,
    EARLIER,
    'server',
  ],
])(
  'selects the winner for %s',
  (_, localTime, pendingChangeCount, serverTime, expectedNote) => {
    const localRow = {
      note: 'local',
      updatedAt: localTime,
      pendingChangeCount,
    };
    const serverRow = { note: 'server', updatedAt: serverTime };

    expect(mergeRows('annotations', localRow, serverRow)).toMatchObject({
      note: expectedNote,
      pendingChangeCount,
    });
  },
);

it('merges the position and the text settings separately', () => {
  const localRow = {
    locator: '1',
    updatedAt: EARLIER,
    fontSize: 150,
    settingsUpdatedAt: LATER,
    pendingChangeCount: 1,
  };
  const serverRow = {
    locator: '4',
    updatedAt: LATER,
    fontSize: null,
    settingsUpdatedAt: null,
  };

  expect(mergeRows('readingStates', localRow, serverRow)).toMatchObject({
    locator: '4',
    fontSize: 150,
  });
});

it('keeps an unsent maxProgress when the position loses', () => {
  const localRow = {
    maxProgress: 0.97,
    updatedAt: EARLIER,
    pendingChangeCount: 1,
  };
  const serverRow = { maxProgress: 0.4, updatedAt: LATER };

  expect(mergeRows('readingStates', localRow, serverRow).maxProgress).toBe(
    0.97,
  );
});
