// The browser build of zustand's middleware reads `import.meta`, which Metro's classic scripts lack.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
