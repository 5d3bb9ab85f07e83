const { transformSync } = require('esbuild');

/** Converts a compiled ES module to CommonJS, in a fraction of the time that Babel's preset takes. */
function convertToCommonJs(source, sourcefile) {
  return transformSync(source, {
    sourcefile,
    format: 'cjs',
    loader: 'jsx',
    jsx: 'automatic',
  });
}

module.exports = { process: convertToCommonJs };
