/** Works on sizes alone. A file is named for its size, such as `file:///4000x3000.heic`. */
exports.SaveFormat = { JPEG: "jpeg" };

function contextFor({ width, height }) {
  return {
    crop(area) {
      if (area.originX + area.width > width || area.originY + area.height > height)
        throw new Error("The crop is outside the image");
      exports.crops.push(area);
      return contextFor(area);
    },
    resize: contextFor,
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` }),
    }),
  };
}

exports.crops = [];

exports.ImageManipulator = {
  manipulate(source) {
    if (typeof source !== "string") return contextFor(source);
    const [width, height] = source.match(/\d+/g).map(Number);
    return contextFor({ width, height });
  },
};
