import { randomBytes } from 'node:crypto';

import { buildEpub } from './buildEpub.mjs';
import { buildChapter, listNumbers } from './reader/bookContent.mjs';

/** Returns a file of `buildChapter` chapters. `paddingBytes` enlarges it. */
export function buildSampleEpub({
  chapterCount = 3,
  paragraphCount,
  paddingBytes = 0,
  ...metadata
} = {}) {
  const bytes = buildEpub({
    ...metadata,
    chapters: listNumbers(chapterCount).map(number =>
      buildChapter(number, paragraphCount),
    ),
    files: { 'padding.bin': randomBytes(paddingBytes) },
  });
  return { name: 'sample.epub', type: 'application/epub+zip', bytes };
}

function encodePdfText(text) {
  return `<FEFF${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`;
}

/** Object 1 is the catalog and object 2 the Info dictionary. */
function serializePdf(objects) {
  let body = '%PDF-1.7\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R/Info 2 0 R>>\n`;
  return Buffer.from(
    `${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`,
  );
}

/** Page N shows one line of `pageTexts` (ASCII) and has the outline entry "Section N". */
export function buildSamplePdf({
  title = 'Sample Book',
  author = 'Voter Education Office',
  pageTexts = listNumbers(3).map(
    number => `This is page ${number} of the election guide.`,
  ),
} = {}) {
  // Five shared objects precede three for each page: the page, its content and its outline entry.
  const getPageReference = index => `${6 + index * 3} 0 R`;
  const getContentReference = index => `${7 + index * 3} 0 R`;
  const getOutlineReference = index => `${8 + index * 3} 0 R`;
  const lastIndex = pageTexts.length - 1;

  const pageObjects = pageTexts.flatMap((text, index) => {
    const content = `BT /F1 16 Tf 40 540 Td <${Buffer.from(text).toString('hex')}> Tj ET`;
    const nextEntry =
      index < lastIndex ? `/Next ${getOutlineReference(index + 1)}` : '';
    return [
      `<</Type/Page/Parent 3 0 R/Resources<</Font<</F1 4 0 R>>>>/Contents ${getContentReference(index)}>>`,
      `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
      `<</Title(Section ${index + 1})/Parent 5 0 R/Dest[${getPageReference(index)}/Fit]${nextEntry}>>`,
    ];
  });
  const pageReferences = pageTexts.map((_, index) => getPageReference(index));
  const bytes = serializePdf([
    '<</Type/Catalog/Pages 3 0 R/Outlines 5 0 R/Lang(en)>>',
    `<</Title${encodePdfText(title)}/Author${encodePdfText(author)}>>`,
    `<</Type/Pages/MediaBox[0 0 420 595]/Count ${pageTexts.length}/Kids[${pageReferences.join(' ')}]>>`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    `<</Type/Outlines/First ${getOutlineReference(0)}/Last ${getOutlineReference(lastIndex)}>>`,
    ...pageObjects,
  ]);
  return { name: 'sample.pdf', type: 'application/pdf', bytes };
}
