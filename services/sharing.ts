import * as Linking from "expo-linking";
import { Share } from "react-native";

import type { Services } from "./services";

export const share: Services["share"] = async (text) => {
  if (await openWhatsApp(text).catch(() => false)) return "offered";
  return Share.share({ message: text }).then(
    () => "offered",
    () => "unavailable",
  );
};

async function openWhatsApp(text: string): Promise<boolean> {
  const url = `whatsapp://send?text=${encodeURIComponent(text)}`;
  return (await Linking.canOpenURL(url)) && Linking.openURL(url).then(() => true);
}
