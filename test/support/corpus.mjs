import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns `{name, bytes}` of a book under CORPUS_DIRECTORY. */
export function readCorpusBook(name) {
  const bookPath = path.join(process.env.CORPUS_DIRECTORY, 'books', name);
  return { name, bytes: readFileSync(bookPath) };
}
