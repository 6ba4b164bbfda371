/** Keeps a rendering error to its own screen. The store's tasks run outside React, and go on. */
import type { ReactNode } from "react";
import { ErrorBoundary as Boundary, type FallbackProps } from "react-error-boundary";
import { View } from "react-native";
import { reportFault } from "../services/faults";
import { Button } from "../ui/Button";
import { EmptyNotice } from "../ui/EmptyNotice";
import { CircleAlertIcon } from "../ui/icons";

function Fallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <View testID="error-screen" className="flex-1 justify-center gap-4 bg-white px-4">
      <EmptyNotice
        icon={CircleAlertIcon}
        title="This screen stopped working"
        text="Nothing is lost. An order or job that you have goes on."
      />
      <Button label="Restart the screen" onPress={resetErrorBoundary} />
    </View>
  );
}

export function ErrorBoundary({ children }: { children: ReactNode }) {
  return (
    <Boundary FallbackComponent={Fallback} onError={reportFault}>
      {children}
    </Boundary>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);
