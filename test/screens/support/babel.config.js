// These options shorten a cold run.
const presetOptions = {
  // The app defines no worklets.
  worklets: false,
  reanimated: false,
  // Like Metro's inline requires, this skips the files that a library only re-exports.
  lazyImports: (specifier) => specifier.startsWith("."),
};

module.exports = { presets: [["babel-preset-expo", presetOptions]] };
