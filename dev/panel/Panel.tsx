import type { ReactNode } from "react";
import { useStore } from "zustand";

import { CHOICES, controls, outbox } from "../controls";
import { TOWNS } from "../weather/towns";
import { ClockControl } from "./ClockControl";
import { WidgetPreview } from "./WidgetPreview";

const MENUS = { ...CHOICES, town: [...new Set(TOWNS.map(({ name }) => name))].sort() };

export function Panel(): ReactNode {
  const chosen = useStore(controls);
  const { spoken, shared } = useStore(outbox);
  return (
    <details className="panel" open={matchMedia("(min-width: 1180px)").matches}>
      <summary>
        Dev panel: {chosen.weather === "live Open-Meteo" ? "live" : "sample"} weather
      </summary>
      {(Object.keys(MENUS) as (keyof typeof MENUS)[]).map((name) => (
        <label key={name}>
          {name === "town" ? "Phone is in" : name}
          <select
            value={chosen[name]}
            onChange={({ target }) => controls.setState({ [name]: target.value })}
          >
            {MENUS[name].map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <ClockControl />
      <Output title="Last spoken" text={spoken} />
      <Output title="Last shared" text={shared} />
      <h2>Android widget</h2>
      <WidgetPreview />
    </details>
  );
}

function Output({ title, text }: { title: string; text: string }): ReactNode {
  return (
    text && (
      <>
        <h2>{title}</h2>
        <p>{text}</p>
      </>
    )
  );
}
