import { test as base, expect } from "@playwright/test";

import { serve } from "@/scripts/serve";

import { Phone } from "./Phone";

export { expect };

export const test = base.extend<{ phone: Phone }, { origin: string }>({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serve("dist/web");
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],
  async phone({ page, origin }, provide) {
    const phone = new Phone(page, origin);
    await phone.install();
    await provide(phone);
    expect(phone.errors).toEqual([]);
  },
});
