import type { Page, Route } from "@playwright/test";

import { buildReply, type Weather } from "@/dev/weather/buildReply";
import { isSearch, townAsked } from "@/dev/weather/sampleReply";
import { searchReply } from "@/dev/weather/towns";

import { at } from "../support/weather";

type Answer = (route: Route, body: object, url: URL) => unknown;

export const answerNormally: Answer = (route, json) => route.fulfill({ json });

/** The shipped web export in a page, with the clock, the network and the voices in a test's hands. */
export class Phone {
  now = at(6);
  weather: Weather | ((url: URL) => Weather) = {};
  answer = answerNormally;
  /** Every request that would have left this machine. */
  requests: URL[] = [];
  errors: Error[] = [];
  private isOnline = true;

  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {}

  async install() {
    const { page } = this;
    page.on("pageerror", (error) => this.errors.push(error));
    await page.route(
      (url) => url.origin !== this.origin,
      (route) => this.respond(route),
    );
    await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }));
    await page.addInitScript({ path: require.resolve("./device.js") });
    await page.goto(`${this.origin}/blank`);
  }

  private respond(route: Route) {
    const url = new URL(route.request().url());
    this.requests.push(url);
    if (!this.isOnline || !url.hostname.endsWith(".open-meteo.com")) return route.abort();
    if (isSearch(url)) return this.answer(route, searchReply(url.searchParams.get("name")!), url);
    const weather = typeof this.weather === "function" ? this.weather(url) : this.weather;
    return this.answer(route, buildReply(weather, this.now, townAsked(url).timezone), url);
  }

  /** Starts the app afresh. With `stored`, that replaces all that it has saved. */
  async open(stored?: Record<string, string>, path = "/") {
    await this.page.goto(`${this.origin}/blank`);
    if (stored) {
      await this.page.evaluate((entries) => {
        localStorage.clear();
        Object.assign(localStorage, entries);
      }, stored);
    }
    await this.set({ now: this.now });
    await this.page.goto(this.origin + path);
  }

  /** See device.js for what can be set. */
  set(changes: object) {
    return this.page.evaluate((next) => globalThis.device.set(next), changes);
  }

  async setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    await this.set({ isOnline });
  }

  /** Leaves the app, and comes back at `now`. */
  async resumeAt(now: number) {
    this.now = now;
    await this.set({ isVisible: false });
    await this.set({ isVisible: true, now });
  }

  async tap(...testIds: string[]) {
    for (const id of testIds) await this.get(id).first().click();
  }

  press(name: string | RegExp, role: "button" | "radio" | "link" = "button") {
    return this.page.getByRole(role, { name, exact: true }).first().click();
  }

  get(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  storage(): Promise<Record<string, string>> {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async saved(name: string) {
    return JSON.parse((await this.storage())[`plainsky.${name}`] ?? "{}").data;
  }

  /** What the voice has been asked to say, and what has been handed to the share sheet. */
  output() {
    return this.page.evaluate(() => globalThis.device.output);
  }
}
