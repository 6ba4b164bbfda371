import type { ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ArrowLeftIcon } from "./icons";
import { Locked } from "./Locked";
import { RoundButton } from "./RoundButton";
import { Text } from "./Text";
import { ScrollIntoViewContext, useFieldInView } from "../hooks/useFieldInView";

export interface PageProps {
  title: string;
  subtitle?: string;
  /** Left out by a tab's own page, which has the tab bar under it. */
  onBack?(): void;
  /** Pinned under the content, in thumb's reach. */
  footer?: ReactNode;
  /** For content that scrolls or fills by itself. */
  fixed?: boolean;
  /** Locks every control on the page. */
  busy?: boolean;
  pullToRefresh?: { refreshing: boolean; onRefresh(): void };
  children: ReactNode;
  testID: string;
}

export function Page(props: PageProps) {
  const { title, subtitle, onBack, footer, fixed, busy = false, pullToRefresh, children } = props;
  const insets = useSafeAreaInsets();
  const { scrollIntoView, scrollViewProps } = useFieldInView();
  return (
    <Locked value={busy}>
      <View
        testID={props.testID}
        className="flex-1 bg-white"
        style={{ paddingTop: insets.top, paddingBottom: onBack ? insets.bottom : 0 }}
      >
        <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
          {onBack && <RoundButton label="Go back" icon={ArrowLeftIcon} onPress={onBack} />}
          <Text look="title" role="heading" className="flex-1">
            {title}
          </Text>
        </View>
        {fixed ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            {...scrollViewProps}
            tabIndex={0}
            refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-4 pb-6 pt-2"
          >
            {subtitle && <Text color="muted">{subtitle}</Text>}
            <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
          </ScrollView>
        )}
        {footer && <Footer>{footer}</Footer>}
      </View>
    </Locked>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  return <View className="gap-2 border-t border-divider bg-white px-4 py-3">{children}</View>;
}
