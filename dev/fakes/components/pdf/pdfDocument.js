import { getDocument, GlobalWorkerOptions, VerbosityLevel } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

const RESOURCE_URL_LOADERS = import.meta.glob(
  '../../../../node_modules/pdfjs-dist/{cmaps,standard_fonts,wasm}/*.{bcmap,pfb,ttf,wasm}',
  { query: '?url', import: 'default', exhaustive: true },
);

/** Gives pdf.js its character maps, standard fonts and image decoders. */
class BinaryDataFactory {
  async fetch({ filename }) {
    const [, loadUrl] = Object.entries(RESOURCE_URL_LOADERS).find(([path]) =>
      path.endsWith(`/${filename}`),
    );
    const response = await fetch(await loadUrl());
    return response.bytes();
  }
}

export function loadPdfDocument(bytes, signal) {
  signal.throwIfAborted();
  GlobalWorkerOptions.workerSrc = workerUrl;
  const task = getDocument({
    data: bytes,
    BinaryDataFactory,
    verbosity: VerbosityLevel.ERRORS,
  });
  signal.addEventListener('abort', () => task.destroy());
  return task.promise;
}

async function getPageIndex(pdf, destination) {
  const explicitDestination =
    typeof destination === 'string'
      ? await pdf.getDestination(destination)
      : destination;
  const pageReference = explicitDestination?.[0] ?? -1;
  return Number.isInteger(pageReference)
    ? pageReference
    : pdf.getPageIndex(pageReference);
}

/** Returns the outline as react-native-pdf reports it: `pageIdx` is a string on iOS. */
export async function readTableContents(pdf, platform) {
  async function convertItem({ title, dest, items }) {
    const pageIndex = await getPageIndex(pdf, dest);
    return {
      title,
      pageIdx: platform === 'ios' ? String(pageIndex) : pageIndex,
      children: await Promise.all(items.map(convertItem)),
    };
  }

  const outline = (await pdf.getOutline()) ?? [];
  return Promise.all(outline.map(convertItem));
}
