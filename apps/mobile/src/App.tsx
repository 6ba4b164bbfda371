/** Start-up: fonts and saved state, then the store's tasks and the screens. */
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { Notices } from "./components/Notices";
import { RootNavigator } from "./navigation/RootNavigator";
import { reportFault } from "./services/faults";
import { loadFonts } from "./services/fonts";
import { createPhoneServices } from "./services/phoneServices";
import { serverAddress } from "./services/serverAddress";
import { startTasks } from "./state/tasks";
import { sampled } from "./state/slices/diagnostics";
import { openStore, type AppStore } from "./state/store";
import { EmptyNotice } from "./ui/EmptyNotice";
import { CircleAlertIcon } from "./ui/icons";

const launchedAt = Date.now();
SplashScreen.preventAutoHideAsync().catch(reportFault);

async function launch(): Promise<AppStore> {
  const apiUrl = serverAddress();
  if (!apiUrl) throw new Error("This build needs API_URL set to an https:// address.");
  const [, store] = await Promise.all([loadFonts(), openStore(createPhoneServices(apiUrl))]);
  return store;
}

export function App() {
  const [launched, setLaunched] = useState<AppStore | Error | null>(null);
  useEffect(() => {
    launch().then(setLaunched, setLaunched);
  }, []);
  useEffect(() => {
    if (launched) SplashScreen.hide();
  }, [launched]);

  if (launched === null) return null;
  if (!(launched instanceof Error)) return <RunningApp store={launched} />;
  return (
    <View className="flex-1 justify-center bg-white">
      <EmptyNotice icon={CircleAlertIcon} title="The app can't start" text={launched.message} />
    </View>
  );
}

function RunningApp({ store }: { store: AppStore }) {
  useEffect(() => startTasks(store), [store]);

  function onReady() {
    store.dispatch(sampled({ event: "startup", durationMs: Date.now() - launchedAt }));
  }

  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          {/* Once, at the root, where its offset from the top of the screen is always 0. */}
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <ErrorBoundary>
              <Notices>
                <RootNavigator onReady={onReady} />
              </Notices>
            </ErrorBoundary>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
