const { getDefaultConfig } = require("expo/metro-config");
const { createProxyServer } = require("http-proxy-3");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// In the browser, a module runs when it is first used, so the first screen waits for no other.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, bundle, ...rest) => {
  const options = await getTransformOptions(entries, bundle, ...rest);
  const inlineRequires = bundle.platform === "web";
  return { ...options, transform: { ...options.transform, inlineRequires } };
};

// `npm run phone` names its server here. It stays on loopback, and phones reach it at /api.
const target = process.env.FORWARD_API_TO;
if (target) {
  const proxy = createProxyServer({ target });
  config.server.enhanceMiddleware = (metro) => (request, response, next) => {
    if (!request.url.startsWith("/api/")) return metro(request, response, next);
    request.url = request.url.slice("/api".length);
    proxy.web(request, response, next);
  };
}

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
