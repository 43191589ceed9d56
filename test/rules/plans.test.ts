import * as fc from "fast-check";

import { betterTimes } from "@/advice/plans/betterTimes";
import { PLAN_KINDS, planFit } from "@/advice/plans/planFit";

import { anyOutlook, SEEDED } from "../support/generated";
import { always, at, during, layers, outlookOf, TODAY, TOMORROW } from "../support/weather";
import { english } from "../support/words";

const slot = (start = 12, end = 15, kind = "picnic", date = TODAY) => ({
  kind,
  date,
  start: start * 60,
  end: end * 60,
});

function fit(weather, plan = slot(), now = at(6), fetchedAt = now) {
  const { level, tips } = planFit(outlookOf(weather, now, fetchedAt), plan);
  return { level, tip: english.sentences(tips) };
}

describe("a plan's fit", () => {
  test.each([
    [{ chance: 29 }, "good", "No rain expected"],
    [{ chance: 30 }, "caution", "Rain possible at 1 pm, 30% chance. Pick a spot with a roof."],
    [{ chance: 59 }, "caution", "Rain possible"],
    [{ chance: 60 }, "poor", "Rain likely at 1 pm, 60% chance"],
    [{ code: 86 }, "good", ""],
    [{ code: 95 }, "poor", "Thunder possible at 1 pm. Do not sit under trees."],
    [{ code: 99 }, "poor", "Thunder"],
    [{ wind: 24.9 }, "good", ""],
    [{ wind: 25 }, "caution", "Wind up to 25 km/h at 1 pm"],
    [{ wind: 39.9 }, "caution", "Wind"],
    [{ wind: 40 }, "poor", "Wind up to 40 km/h"],
    [{ temp: 5 }, "good", "take a jacket"],
    [{ temp: 4.9 }, "caution", "Bring blankets"],
    [{ temp: 32 }, "good", "find shade"],
    [{ temp: 32.1 }, "caution", "keep the food cool"],
    [{ rain: 0.2 }, "good", "A shower is possible around 1 pm"],
    [{ chance: null }, "unknown", ""],
    [{ chance: null, wind: 45 }, "poor", "Wind"],
  ])("with %j at 1 pm is %s", (values, level, tip) => {
    expect(fit(during(13, 14, values))).toEqual({ level, tip: expect.stringContaining(tip) });
  });

  test("reads every hour that it touches, and no other", () => {
    const levels = (plan) =>
      [11, 12, 13, 14, 15].map((hour) => fit(during(hour, hour + 1, { chance: 90 }), plan).level);
    expect(levels(slot(12, 15))).toEqual(["good", "poor", "poor", "poor", "good"]);
    expect(levels(slot(12.5, 13.25))).toEqual(["good", "poor", "poor", "good", "good"]);
  });

  test("names the hour when the rain starts, not when it peaks", () => {
    expect(
      fit(layers(during(13, 14, { chance: 70 }), during(14, 15, { chance: 95 }))).tip,
    ).toContain("Rain likely at 1 pm, 70% chance");
  });

  test("once begun, reads only what is left", () => {
    expect(fit(during(12, 13, { chance: 90 }), slot(), at(13)).level).toBe("good");
  });

  test("is unknown beyond the forecast", () => {
    expect(fit({}, slot(12, 15, "picnic", "2027-05-10"), at(6, 2), at(6)).level).toBe("unknown");
    expect(fit({}, slot(12, 15, "picnic", "2027-05-14"), at(6, 5), at(6)).level).toBe("unknown");
  });

  test("says when a good plan ends after dark", () => {
    expect(fit({}, slot(17, 19)).tip).toBe("It ends after dark: the sun sets at 6 pm.");
  });
});

describe("field work", () => {
  const work = slot(8, 11, "fieldwork");
  test.each([
    [{}, "good", "No rain expected"],
    [
      during(9, 10, { wind: 15 }),
      "caution",
      "Not good for spraying. Too windy: 15 km/h at 9 am. Other field work is fine.",
    ],
    [always({ wind: 15 }), "poor", "Other field work is fine"],
    [during(16, 17, { chance: 40 }), "caution", "Rain may wash it off"],
    [during(9, 10, { chance: 30 }), "caution", "could wash off spray"],
    [during(9, 10, { code: 95 }), "poor", "Leave the field"],
    [during(9, 10, { wind: 1 }), "good", "spray can hang and drift"],
    [during(15, 16, { rain: null }), "unknown", ""],
  ])("case %#", (weather, level, tip) =>
    expect(fit(weather, work)).toEqual({ level, tip: expect.stringContaining(tip) }),
  );

  test("is not called fine otherwise when it is not", () => {
    for (const values of [{ wind: 30 }, { temp: 32, feels: 43 }, { rain: 6, chance: 25 }]) {
      expect(fit(always(values), work).tip).not.toContain("is fine");
    }
  });

  test("is at best Risky on a forecast over three days old", () => {
    expect(fit({}, { ...work, date: "2027-05-07" }, at(6, 4), at(6)).level).toBe("caution");
  });
});

describe("better times", () => {
  const offers = (weather, plan, hour = 6) =>
    betterTimes(outlookOf(weather, at(hour)), plan, hour * 60).map(
      (offer) => `${english.day(offer.date)} ${english.span(offer)}`,
    );

  test("are the nearest that day, then the same time on the nearest days", () => {
    expect(offers(during(12, 13, { chance: 65 }, 1), slot(12, 15, "picnic", TOMORROW))).toEqual([
      "tomorrow 1–4 pm",
      "today 12–3 pm",
      "Wednesday 12–3 pm",
    ]);
  });

  test("are never in the past", () => {
    expect(offers(during(13, 24, { chance: 65 }), slot(12, 14), 11)[0]).toBe("today 11 am–1 pm");
    expect(offers(during(13, 24, { chance: 65 }), slot(12, 14), 11.1)[0]).toBe("tomorrow 12–2 pm");
  });

  test("are never at night for a daytime plan", () => {
    expect(offers({ hour: (_, hour) => hour >= 8 && hour < 17 && { chance: 70 } }, slot())).toEqual(
      [],
    );
  });

  test("for field work avoid the hours when spray drifts", () => {
    const weather = layers(
      during(8, 10, { wind: 20 }),
      during(6, 8, { wind: 2 }),
      during(10, 14, { wind: 2 }),
    );
    expect(offers(weather, slot(8, 10, "fieldwork"))[0]).toBe("today 2–4 pm");
  });

  test("may stay in the evening for an evening plan", () => {
    expect(
      offers(layers(always({ chance: 70 }), during(19, 21, { chance: 0 })), slot(20, 22)),
    ).toEqual(["today 7–9 pm"]);
  });

  test("are always Good, of the same length, and still ahead", () => {
    const anySlot = fc.record({
      kind: fc.constantFrom(...PLAN_KINDS),
      day: fc.nat(6),
      start: fc.nat(80),
      length: fc.integer({ min: 1, max: 15 }),
    });
    let offered = 0;
    fc.assert(
      fc.property(
        anyOutlook,
        anySlot,
        fc.nat(59),
        (outlook, { kind, day, start, length }, minute) => {
          const plan = {
            kind,
            date: outlook.dates[day % outlook.dates.length],
            start: start * 15,
            end: (start + length) * 15,
          };
          const now = outlook.now.hour * 60 + minute;
          const found = betterTimes(outlook, plan, now);
          expect(found.length).toBeLessThanOrEqual(3);
          for (const offer of found) {
            offered++;
            expect(planFit(outlook, offer).level).toBe("good");
            expect(offer.end - offer.start).toBe(length * 15);
            expect(offer.date > outlook.today || offer.start >= now).toBe(true);
          }
        },
      ),
      SEEDED,
    );
    expect(offered).toBeGreaterThan(100);
  });
});
