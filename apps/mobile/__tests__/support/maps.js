/** react-native-maps as host elements that keep their props. */
const { createElement, useImperativeHandle } = require("react");

const fitToCoordinates = jest.fn();
const animateCamera = jest.fn();
const onRender = jest.fn();

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates, animateCamera }));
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
  animateCamera,
  onRender,
};
