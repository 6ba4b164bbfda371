/**
 * Works on sizes alone. A file is named for its size, such as `file:///4000x3000.heic`. A PNG given
 * as a data address passes through unchanged.
 */
exports.SaveFormat = { JPEG: "jpeg", PNG: "png" };

function contextFor({ width, height }, base64) {
  return {
    crop(area) {
      if (area.originX + area.width > width || area.originY + area.height > height)
        throw new Error("The crop is outside the image");
      exports.crops.push(area);
      return contextFor(area, base64);
    },
    resize: (size) => contextFor(size, base64),
    renderAsync: async () => ({
      width,
      height,
      base64,
      async saveAsync({ format }) {
        exports.saves.push({ format, base64 });
        return { uri: `file:///${width}x${height}.${format}`, base64 };
      },
    }),
  };
}

exports.crops = [];
exports.saves = [];

exports.ImageManipulator = {
  manipulate(source) {
    if (typeof source !== "string") return contextFor(source, source.base64);
    const base64 = source.split("data:image/png;base64,")[1];
    if (base64) {
      const png = Buffer.from(base64, "base64");
      return contextFor({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }, base64);
    }
    const [width, height] = source.match(/\d+/g).map(Number);
    return contextFor({ width, height });
  },
};
