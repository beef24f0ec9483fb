/** Our own server: the only host that the app calls, besides the crash reporter. */
export const API_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8080").replace(
  /\/+$/,
  "",
);

export const SIGN_IN_REDIRECT_URL: string = "atmfinder://signed-in";
