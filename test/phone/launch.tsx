import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { AppProvider } from "@/components/shell/AppProvider";

import { fakeServices } from "../support/fakeServices";

export const settle = () => act(() => jest.advanceTimersByTimeAsync(400));

/** The real routes on services in memory. */
export async function launch(
  stored = {},
  { url = "/", overrides = {}, replaced = (_services) => ({}) } = {},
) {
  const { services, world } = fakeServices(stored);
  Object.assign(services, replaced(services));
  const wrapper = ({ children }) => <AppProvider services={services}>{children}</AppProvider>;
  renderRouter({ appDir: "app", overrides }, { wrapper, initialUrl: url });
  await settle();
  return { services, world };
}

export async function press(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
