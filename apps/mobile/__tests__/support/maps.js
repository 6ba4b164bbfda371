/** react-native-maps as host elements that keep their props. */
const { createElement, useImperativeHandle } = require("react");

const fitToCoordinates = jest.fn();
/** Hears of both ways to move the camera. */
const onCamera = jest.fn();
const onRender = jest.fn();

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    fitToCoordinates,
    animateCamera: onCamera,
    setCamera: onCamera,
  }));
  onRender();
  return createElement("MapView", { testID: "map", ...props });
}

module.exports = {
  __esModule: true,
  default: MapView,
  Marker: "Marker",
  Polyline: "Polyline",
  PROVIDER_GOOGLE: "google",
  fitToCoordinates,
  onCamera,
  onRender,
};
