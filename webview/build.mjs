import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const require = createRequire(import.meta.url);

const OUTPUT_DIRECTORY = new URL('../src/assets/generated/', import.meta.url);
const SUPPORTED_ENGINES = ['chrome112', 'safari16.5'];
const FONTS = [
  {
    fontFamily: 'serif',
    packageName: 'literata',
    subsets: ['cyrillic', 'greek', 'vietnamese', 'latin-ext', 'latin'],
    variants: ['400-normal', '400-italic', '600-normal'],
  },
  {
    fontFamily: 'dyslexic',
    packageName: 'opendyslexic',
    subsets: ['latin'],
    variants: ['400-normal', '700-normal'],
  },
];

async function bundleScript(fileName, target) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(fileName, import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
    loader: { '.css': 'text' },
    target,
  });
  return outputFiles[0].text;
}

async function createFontElement({ fontFamily, packageName }, subset, variant) {
  const packagePath = `@fontsource/${packageName}`;
  const fileName = `${packageName}-${subset}-${variant}.woff2`;
  const base64 = await readFile(
    require.resolve(`${packagePath}/files/${fileName}`),
    'base64',
  );
  const unicodeRange =
    require(`${packagePath}/unicode.json`)[subset] ?? 'U+0000-FFFF';
  const [weight, style] = variant.split('-');
  return `<script type="font/woff2" data-font-family="${fontFamily}" data-weight="${weight}" data-style="${style}" data-unicode-range="${unicodeRange}">${base64}</script>`;
}

/** Chapter frames inherit this policy. `blob:` in script-src would let a book run scripts. */
function createContentSecurityPolicy(scripts) {
  const hashes = scripts.map(
    script =>
      `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
  return [
    "default-src 'none'",
    `script-src ${hashes.join(' ')}`,
    "style-src 'unsafe-inline' blob:",
    'img-src blob: data:',
    'font-src blob: data:',
    'media-src blob:',
    'frame-src blob:',
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
}

const scripts = await Promise.all([
  bundleScript('index.js', SUPPORTED_ENGINES),
  bundleScript('engineCheck.js', 'es5'),
]);
const fontElements = await Promise.all(
  FONTS.flatMap(font =>
    font.subsets.flatMap(subset =>
      font.variants.map(variant => createFontElement(font, subset, variant)),
    ),
  ),
);
const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(scripts)}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${await readFile(new URL('page.css', import.meta.url), 'utf8')}</style>
</head>
<body>
${fontElements.join('')}
${scripts.map(script => `<script>${script}</script>`).join('')}
</body>
</html>`;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  new URL('readerPage.js', OUTPUT_DIRECTORY),
  `export default ${JSON.stringify(html)};\n`,
);
