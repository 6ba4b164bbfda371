import { configureStore, type ThunkAction, type UnknownAction } from "@reduxjs/toolkit";
import { createSavedData } from "../services/savedData";
import type { Services } from "../services/types";
import { api } from "./api";
import { createSaver, loadState, type SavedState } from "./persistence";
import { createListeners } from "./listeners";
import { reducer, type RootState } from "./reducer";
import { withSimulation } from "./simulation";
import { noticeRaised } from "./slices/notices";

interface Tools extends Services {
  /** Resolves once this state is on disk. */
  save(state: RootState): Promise<void>;
}

export type AppThunk<T = void> = ThunkAction<T, RootState, Tools, UnknownAction>;
export type AsyncThunk<T = void> = AppThunk<Promise<T>>;

/** The store, holding whatever was saved. Nothing runs by itself until `startTasks`. */
export async function openStore(services: Services) {
  const saved = createSavedData<SavedState>(services.disk);
  const save = createSaver(saved, (notice) => void store.dispatch(noticeRaised(notice)));
  const location = withSimulation(
    services.location,
    (): RootState => store.getState(),
    (action): typeof action => store.dispatch(action),
  );
  const tools: Tools = { ...services, location, save };
  const store = configureStore({
    reducer,
    preloadedState: await loadState(saved),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: tools } })
        .prepend(createListeners(services))
        .concat(api.middleware),
    // The default waits for a frame, and there are none in the background.
    enhancers: (defaults) => defaults({ autoBatch: { type: "tick" } }),
  });
  store.subscribe(() => void save(store.getState()));
  return store;
}

export type AppStore = Awaited<ReturnType<typeof openStore>>;
