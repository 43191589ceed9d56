import type { ReactNode } from "react";
import { useStore } from "zustand";
import { DAY_MS, HOUR_MS } from "@/forecast/calendar";
import { localIso } from "@/forecast/clock";

import { controls } from "../controls";
import { standIns } from "../standIns";

const JUMPS = { "+1 h": HOUR_MS, "+3 h": 3 * HOUR_MS, "+1 day": DAY_MS, "+8 days": 8 * DAY_MS };

const shiftTo = (clockShiftMs: number): void => void controls.setState({ clockShiftMs });

export function ClockControl(): ReactNode {
  const shift = useStore(controls, (state) => state.clockShiftMs);
  const now = standIns.now();
  return (
    <>
      <label>
        Clock
        <input
          type="datetime-local"
          value={localIso(now, -new Date(now).getTimezoneOffset()).slice(0, 16)}
          onChange={({ target }) => target.value && shiftTo(Date.parse(target.value) - Date.now())}
        />
      </label>
      <div className="buttons">
        {Object.entries(JUMPS).map(([label, ms]) => (
          <button key={label} onClick={() => shiftTo(shift + ms)}>
            {label}
          </button>
        ))}
        <button onClick={() => shiftTo(0)}>Reset</button>
      </div>
    </>
  );
}
