import { accountTours } from './tours/account';
import { adminTours } from './tours/admin';
import { emptyTours } from './tours/empty';
import { lendingTours } from './tours/lending';
import { networkTours } from './tours/network';
import { readerTours } from './tours/reader';
import { screenTours } from './tours/screens';

/**
 * The catalog of scenes for the screenshots and the accessibility tests.
 *
 * A tour opens its `scenes` in order on one device, so each starts where the
 * previous one ended. A scene's key is `<route name>.<state>`. Optional fields:
 * - `prepareAccount(library)` adds data and returns the account to sign in.
 * - `deviceState` holds changes to the fake phone's initial state.
 * - `isSeeded: false` starts from an empty library instead of the dev seed.
 * - `hasVariants` repeats the tour in each of variants.js.
 */
export const TOURS = [
  ...screenTours,
  ...accountTours,
  ...lendingTours,
  ...readerTours,
  ...adminTours,
  ...emptyTours,
  ...networkTours,
];
