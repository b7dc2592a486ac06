const {transformSync} = require('esbuild');

// A library's built files only need their imports turned into `require`, which takes Babel far longer.
module.exports = {
  process: source => transformSync(source, {format: 'cjs', loader: 'jsx', jsx: 'automatic'}),
};
