/** The driver's screens, and the customer's view of the driver. In one file, to load the app once. */
import "../driving/findingOrders";
import "../driving/activeJob";
import "../driving/orderTracking";

// Every row and every order's facts draw their stops, so these count what renders.
jest.mock("../../src/components/Stops", () => ({
  ...jest.requireActual("../../src/components/Stops"),
  Stops: jest.fn(jest.requireActual("../../src/components/Stops").Stops),
}));
jest.mock("../../src/ui/Button", () => ({
  Button: jest.fn(jest.requireActual("../../src/ui/Button").Button),
}));
