/** Set in a browser, which can only use the server that it came from. On a phone the user chooses. */
export const fixedServerUrl: string | null = null;

/** What the Sign-in screen offers first. `npm run phone` sets it. */
export const suggestedServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
