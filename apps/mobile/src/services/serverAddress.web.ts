/** The server that sent the page. Expo's development server forwards /api to it. */
export const serverAddress = (): string | null => `${location.origin}${__DEV__ ? "/api" : ""}`;
