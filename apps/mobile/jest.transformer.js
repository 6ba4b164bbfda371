const babelJest = require("babel-jest");

const libraryFiles = new Map();

/**
 * Babel, run once on a library's file for both platforms, where Jest caches by project. Outside a
 * release the platform changes nothing but `process.env.EXPO_OS`.
 */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: "metro", bundler: "jest", platform, engine: "hermes" },
    overrides: [{ test: /node_modules/, sourceMaps: false, retainLines: true }],
  });
  return {
    ...babel,
    process(source, path, options) {
      const transform = () => babel.process(source, path, options);
      if (!path.includes("node_modules") || source.includes("EXPO_OS")) return transform();
      if (!libraryFiles.has(path)) libraryFiles.set(path, transform());
      return libraryFiles.get(path);
    },
  };
};
