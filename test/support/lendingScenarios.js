import { createLibrary } from './createLibrary';

/** A library with one title and a reader who has borrowed nothing. */
export async function createLibraryWithTitle(titleFields) {
  const library = await createLibrary();
  const title = await library.createTitle({
    title: 'On Liberty',
    ...titleFields,
  });
  const account = await library.createReader();
  return { library, title, account };
}

/** The same library, with the title on loan to `account`. */
export async function createLibraryWithLoan(titleFields) {
  const { library, title, account } = await createLibraryWithTitle(titleFields);
  const loan = await account.borrowTitle(title);
  return { library, title, account, loan };
}

/** The same library, with the title's only copy on loan to `borrower`. */
export async function createLibraryWithLentTitle() {
  const { library, title, account } = await createLibraryWithTitle();
  const borrower = await library.createReader();
  const loan = await borrower.borrowTitle(title);
  return { library, title, account, borrower, loan };
}
