import AsyncStorage from "@react-native-async-storage/async-storage";
import { createApiClient } from "./apiClient";
import { device } from "./device";
import { location } from "./location";
import { photos } from "./photos";
import { createLocalPush } from "./push";
import { sound } from "./sound";
import { speech } from "./speech";
import type { Services } from "./types";

export const createPhoneServices = (apiUrl: string): Services => ({
  client: createApiClient(apiUrl),
  disk: AsyncStorage,
  location,
  photos,
  push: createLocalPush(device.newId),
  speech,
  sound,
  device,
});
