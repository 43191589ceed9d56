import { Share } from "react-native";

import type { Services } from "./services";

/** A browser cannot tell whether WhatsApp is installed, and may have no share sheet either. */
export const share: Services["share"] = (text) =>
  Share.share({ message: text }).then(
    () => "offered",
    (error: Error) => (error.name === "AbortError" ? "offered" : "unavailable"),
  );
