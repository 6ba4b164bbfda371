/** What the state layer needs from the phone. Free of React Native, so the store runs anywhere. */
import type { Fix } from "@ride-cargo/core";
import type { ApiClient } from "./apiClient";
import type { LocalPushService } from "./push";
import type { KeyValueStore } from "./savedData";

type Stop = () => void;

/** "refused" is a denial after which the phone will still ask, as when "Only this time" lapses. */
export type LocationAccess = "unasked" | "granted" | "approximate" | "refused" | "denied";
export type LocationProblem = "denied" | "approximate" | "switched_off" | "no_signal";

export type WatchPurpose = "presence" | "guidance";

export interface LocationService {
  access(): Promise<LocationAccess>;
  ask(): Promise<LocationAccess>;
  /** Always settles, within a time limit. */
  locate(): Promise<{ fix: Fix } | { problem: LocationProblem }>;
  /** Guidance gets the best fixes that the phone has, at a cost in battery. */
  watch(onFix: (fix: Fix) => void, purpose: WatchPurpose): Stop;
}

export interface SpeechService {
  /** Cuts off whatever is being said. */
  speak(text: string): void;
  stop(): void;
}

export type SoundName = "newOrder" | "cancelled" | "accepted" | "arrived";

export interface SoundService {
  play(name: SoundName): void;
}

export type PhotoSource = "camera" | "gallery";

export interface PhotoService {
  /** A square JPEG on this device; `uri` is null if the user backed out. */
  pick(source: PhotoSource): Promise<{ uri: string | null } | { denied: true }>;
  /** The photo that was being taken when Android ended the app. */
  recover(): Promise<string | null>;
  toUploadForm(uri: string): Promise<FormData>;
}

export interface DeviceService {
  platform: "ios" | "android" | "web" | "macos" | "windows";
  newId(): string;
  onNetworkChange(listener: (connected: boolean) => void): Stop;
  onForegroundChange(listener: (isForeground: boolean) => void): Stop;
  buzz(): void;
  keepAwake(): Stop;
}

export interface Services {
  client: ApiClient;
  disk: KeyValueStore;
  location: LocationService;
  photos: PhotoService;
  push: LocalPushService;
  speech: SpeechService;
  sound: SoundService;
  device: DeviceService;
}
