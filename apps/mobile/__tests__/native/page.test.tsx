import { render, renderHook, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, TextInput } from "react-native";
import { useFieldInView } from "../../src/hooks/useFieldInView";
import { DateTimeInput } from "../../src/ui/DateTimeInput";
import { Page } from "../../src/ui/Page";

const box = (top, height) => ({ measureInWindow: (report) => report(0, top, 400, height) });

test.each([
  ["under the keyboard", 380, [[{ y: 278 }]]],
  ["above the top", 60, [[{ y: 152 }]]],
  ["in view", 200, []],
])("a field that is %s is scrolled just far enough", (_, fieldTop, scrolls) => {
  const { ref, onScroll } = renderHook(useFieldInView).result.current.scrollViewProps;
  ref.current = { getNativeScrollRef: () => box(100, 300), scrollTo: jest.fn() };
  onScroll({ nativeEvent: { contentOffset: { y: 200 } } });
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(box(fieldTop, 50));
  DeviceEventEmitter.emit("keyboardDidShow", {});
  expect(ref.current.scrollTo.mock.calls).toEqual(scrolls);
});

test("a busy page locks the phone's own date picker", () => {
  const now = new Date();
  render(
    <Page busy title="Your ride">
      <DateTimeInput
        label="When"
        shown="When"
        value={now.toISOString()}
        earliest={now}
        latest={now}
      />
    </Page>,
  );
  const picker = screen.getByLabelText("When");
  if (Platform.OS === "ios") expect(picker.props.enabled).toBe(false);
  else expect(picker).toBeDisabled();
});
