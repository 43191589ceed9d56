import { createApp } from "@/stores/app";
import { openApp } from "@/stores/lifecycle";

import { fakeServices } from "../support/fakeServices";

export const settle = () => new Promise((done) => setImmediate(done));

export async function open(stored: Record<string, string>) {
  const { services, world } = fakeServices(stored);
  const app = createApp(services);
  await openApp(app);
  await app.plans.load();
  await settle();
  const ids = (name: "places" | "plans") => app[name].getState().value.map(({ id }) => id);
  return { app, services, world, ids };
}
