const { basename } = require("node:path");

// The preset turns every asset into the number 1. Tests identify a sound by its file name.
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(basename(filePath, ".wav"))};`,
  }),
};
