/** Wraps the whole app with what must show on any screen: being offline, and notices. */
import { SECOND_MS } from "@ride-cargo/core";
import { useEffect, useMemo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { navigationRef } from "../navigation/navigationRef";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectActiveJob, selectOffline, selectSignedIn } from "../state/selectors";
import { noticeRead, type Notice } from "../state/slices/notices";
import { floating } from "../theme";
import { Banner } from "../ui/Banner";
import { Icon } from "../ui/Icon";
import { BellIcon, WifiOffIcon, XIcon } from "../ui/icons";
import { RoundButton } from "../ui/RoundButton";
import { Text } from "../ui/Text";
import { useAccessibilityAnnouncement } from "../hooks/useAccessibilityAnnouncement";

const TOAST_MS = 4 * SECOND_MS;
/** Time to glance at it and reach for it. */
const OFFER_TOAST_MS = 8 * SECOND_MS;

export function Notices({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const offline = useAppSelector(selectOffline);
  const onJob = useAppSelector((state) => selectActiveJob(state) !== null);
  const notices = useAppSelector((state) => state.notices);
  const signedIn = useAppSelector(selectSignedIn);
  const lasting = signedIn ? notices.findLast((notice) => notice.lasting) : undefined;
  const toast = notices.find((notice) => !notice.lasting);

  // Banners push the screens down and take the status bar's space from them.
  const pushing = offline || lasting !== undefined;
  const insetsBelow = useMemo(() => (pushing ? { ...insets, top: 0 } : insets), [insets, pushing]);

  return (
    <View className="flex-1 bg-white">
      {pushing && (
        <View role="alert" className="gap-2 px-2 pb-2" style={{ paddingTop: insets.top + 8 }}>
          {offline && (
            <Banner
              tint="caution"
              icon={WifiOffIcon}
              text={`No connection. ${onJob ? "The customer can't see you until it is back." : "Showing what was last known; reconnecting by itself."}`}
              testID="offline-banner"
            />
          )}
          {lasting && (
            <Banner
              tint="caution"
              icon={BellIcon}
              title={lasting.title}
              text={lasting.body}
              action={{ label: "OK", onPress: () => dispatch(noticeRead(lasting.topic)) }}
              testID="lasting-notice"
            />
          )}
        </View>
      )}
      <View className="flex-1">
        <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
        {toast && <Toast notice={toast} top={insetsBelow.top + 6} />}
      </View>
    </View>
  );
}

function Toast({ notice, top }: { notice: Notice; top: number }) {
  const dispatch = useAppDispatch();
  useAccessibilityAnnouncement(`${notice.title}. ${notice.body}`);
  const { offer } = notice;
  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(noticeRead(notice.topic)),
      notice.offer ? OFFER_TOAST_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  function open() {
    dispatch(noticeRead(notice.topic));
    if (offer) navigationRef.navigate("OrderOffer", { offer });
  }

  return (
    <View
      role="status"
      testID="toast"
      className="absolute inset-x-3 flex-row items-center rounded-2xl border-2 border-white bg-black"
      style={{ ...floating, top, pointerEvents: offer ? "auto" : "none" }}
    >
      {offer ? (
        <>
          <Pressable role="button" onPress={open} className="flex-1 flex-row active:opacity-70">
            <ToastText notice={notice} />
          </Pressable>
          <RoundButton
            label="Dismiss the notice"
            icon={XIcon}
            fill="bare"
            color="white"
            onPress={() => dispatch(noticeRead(notice.topic))}
          />
        </>
      ) : (
        <ToastText notice={notice} />
      )}
    </View>
  );
}

function ToastText({ notice }: { notice: Notice }) {
  return (
    <View className="flex-1 flex-row items-center gap-3 px-4 py-2">
      <Icon icon={BellIcon} size={18} color="white" />
      <View className="flex-1">
        <Text look="strong" color="white">
          {notice.title}
        </Text>
        <Text look="caption" color="mutedOnBlack">
          {notice.body}
        </Text>
      </View>
    </View>
  );
}
