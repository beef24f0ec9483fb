import { attempt } from "@config/logger";
import * as Linking from "expo-linking";

/** The link that started the app, then each one that arrives while it runs. */
export function watchLinks(onLink: (url: string) => void): void {
  Linking.addEventListener("url", ({ url }) => onLink(url));
  void attempt("read the opening link", Linking.getInitialURL()).then((url) => url && onLink(url));
}
