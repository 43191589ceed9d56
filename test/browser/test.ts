import { test as base, expect } from "@playwright/test";

import { serve } from "@/scripts/serve";

import { Phone } from "./Phone";

export { expect };

export const test = base.extend<{ phone: Phone }, { origin: string }>({
  origin: [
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
