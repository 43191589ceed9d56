import * as Linking from "expo-linking";

/** Our scheme or a web origin, with no path. */
const HOME = /^(plainsky:\/\/|https?:\/\/[^/]+)\/?$/;

export function opensAtHome(): boolean {
  const url = Linking.getLinkingURL();
  return !url || HOME.test(url);
}

/** A phone with no browser has nowhere to show a credit's page, and nothing else is lost. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => undefined);
}
