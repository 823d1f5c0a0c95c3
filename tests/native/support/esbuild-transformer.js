const { transformSync, version } = require('esbuild');
const { createHash } = require('node:crypto');

/** What the app's Babel presets would do for a test. */
const optionsFor = (sourcefile, { transformerConfig: { platform } }) => ({
  sourcefile,
  loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx',
  format: 'cjs',
  supported: { 'dynamic-import': false },
  jsx: 'automatic',
  jsxImportSource: 'nativewind',
  define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
  tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  sourcemap: !sourcefile.includes('node_modules'),
});

module.exports = {
  process: (source, file, settings) => transformSync(source, optionsFor(file, settings)),
  getCacheKey: (source, file, settings) =>
    createHash('sha1')
      .update(JSON.stringify([version, optionsFor(file, settings), source]))
      .digest('hex'),
};
