import { Linking, Share } from "react-native";

import { share } from "@/services/sharing";

import { aPlace, savedAs } from "../support/records";
import { forecastOf } from "../support/weather";
import { launch, press } from "./launch";

beforeEach(() => {
  jest.spyOn(Linking, "canOpenURL").mockReset().mockResolvedValue(true);
  jest.spyOn(Linking, "openURL").mockReset().mockResolvedValue(true);
  jest.spyOn(Share, "share").mockReset().mockResolvedValue({ action: "sharedAction" });
});

test("acceptance 10: Share opens WhatsApp with the summary", async () => {
  await launch(
    savedAs({ places: [aPlace({ label: "Mum & Dad 100% 🌽" })], forecasts: [forecastOf()] }),
    { replaced: () => ({ share }) },
  );
  await press("Share");
  const [, encoded] = /^whatsapp:\/\/send\?text=([^&#\s]+)$/.exec(Linking.openURL.mock.calls[0][0]);
  const text = decodeURIComponent(encoded);
  expect(text).toContain("Mum & Dad 100% 🌽, Monday 3 May\nGood day to be outside.");
  expect(text.length).toBeLessThanOrEqual(500);
  expect(Share.share).not.toHaveBeenCalled();
});

test.each([
  ["is not installed", () => Linking.canOpenURL.mockResolvedValue(false)],
  ["cannot be asked about", () => Linking.canOpenURL.mockRejectedValue(new Error("Not declared"))],
  ["fails to open", () => Linking.openURL.mockRejectedValue(new Error("No activity"))],
])("the system sheet opens when WhatsApp %s", async (_, arrange) => {
  arrange();
  expect(await share("Rain")).toBe("offered");
  expect(Share.share).toHaveBeenCalledWith({ message: "Rain" });
});
