/**
 * Metro's transformer, run once on a file for both phones, where Metro caches by platform. The
 * platform changes nothing in a module that mentions neither `Platform` nor `process.env.EXPO_OS`.
 */
const { hash } = require("node:crypto");
const { existsSync } = require("node:fs");
const { readFile, writeFile } = require("node:fs/promises");
const { join } = require("node:path");

const BY_PLATFORM = /Platform|EXPO_OS/;

exports.transform = async (config, projectRoot, path, source, options) => {
  const transform = () =>
    require(config.usualTransformerPath).transform(config, projectRoot, path, source, options);
  if (options.type !== "module" || BY_PLATFORM.test(source)) return transform();

  const key = JSON.stringify([path, hash("sha256", source), { ...options, platform: null }]);
  const file = join(process.env.SHARE_TRANSFORMS_IN, hash("sha256", key));
  if (existsSync(file)) return JSON.parse(await readFile(file, "utf8"));
  const result = await transform();
  await writeFile(file, JSON.stringify(result));
  return result;
};
