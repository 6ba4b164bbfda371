const { getDefaultConfig } = require("expo/metro-config");
const { createProxyServer } = require("http-proxy-3");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// `npm run phone` and `dev` name their server here. It stays on loopback, and the app reaches it at /api.
const target = process.env.FORWARD_API_TO;
if (target) {
  const proxy = createProxyServer({ target });
  config.server.enhanceMiddleware = (metro) => (request, response, next) => {
    if (!request.url.startsWith("/api/")) return metro(request, response, next);
    request.url = request.url.slice("/api".length);
    // The server is away for a moment at each save, which the app takes as a lost connection.
    proxy.web(request, response, (error) => response.destroy(error));
  };
}

// The checks bundle for one phone after the other, and name a folder for what the two can share.
if (process.env.SHARE_TRANSFORMS_IN) {
  config.transformer.usualTransformerPath = config.transformerPath;
  config.transformerPath = require.resolve("./metro.transformer");
}

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
