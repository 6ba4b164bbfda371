/** One browser context, driven as a person would drive their phone. */
import { expect, type Locator, type Page } from "@playwright/test";
import type { Point } from "@ride-cargo/core";
import sharp from "sharp";
import { waitForSheet } from "./motion";

/** Wider than high and over the size limit, so that the app has to crop and shrink it. */
const PHOTO = await sharp({
  create: { width: 1600, height: 1200, channels: 3, background: "#5B7C99" },
})
  .jpeg()
  .toBuffer();

export const toGeolocation = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

export class Phone {
  constructor(readonly page: Page) {}

  /** Screens under the current one stay in the page, hidden. */
  id = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  screen = (name: string) => this.id(`${name}-screen`);
  button = (name: string | RegExp) => this.page.getByRole("button", { name, exact: true });
  radio = (name: string) => this.page.getByRole("radio", { name, exact: true });
  field = (name: string) => this.page.getByRole("textbox", { name, exact: true });
  heading = (name: string | RegExp) => this.page.getByRole("heading", { name, exact: true });
  alert = (text: string | RegExp) => this.page.getByRole("alert").filter({ hasText: text });

  get onlineSwitch() {
    return this.page.getByRole("switch", { name: "Online" });
  }

  get dateField() {
    return this.page.getByLabel("Date and time");
  }

  tap = (name: string | RegExp) => this.press(this.button(name));
  choose = (name: string) => this.press(this.radio(name));
  openTab = (name: string) => this.page.getByRole("tab", { name }).click();
  sees = (screen: string) => expect(this.screen(screen)).toBeVisible();
  moveTo = (point: Point) => this.page.context().setGeolocation(toGeolocation(point));
  setAirplaneMode = (on: boolean) => this.page.context().setOffline(on);
  restart = () => this.page.reload();

  async press(control: Locator) {
    await waitForSheet(control);
    await control.click();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async pickFile(buffer: Buffer, format = "jpeg") {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap("Gallery");
    await (
      await chooser
    ).setFiles({ name: `photo.${format}`, mimeType: `image/${format}`, buffer });
  }

  async addPhoto() {
    await this.pickFile(PHOTO);
    await expect(this.page.locator("img[src^='data:']").last()).toBeAttached();
  }

  async search(end: "pickup" | "dropoff", typed: string) {
    await this.press(this.id(`${end}-field`));
    await this.page.getByLabel("Address or place").fill(typed);
  }

  async choosePlace(end: "pickup" | "dropoff", typed: string) {
    await this.search(end, typed);
    await this.press(this.id("place-suggestion").first());
  }

  /** From Home to Order Details, starting where the phone is. */
  async startOrder(dropoff: string, kind: "Passenger" | "Cargo" = "Passenger") {
    await this.choosePlace("dropoff", dropoff);
    if (kind === "Cargo") await this.choose(kind);
    await this.tap("Continue");
    await expect(this.id("suggested-price")).toBeVisible();
  }

  async startShift() {
    await this.choose("Drive");
    await this.press(this.onlineSwitch);
    await expect(this.onlineSwitch).toBeChecked();
  }

  /** From Welcome to the User Data form. */
  async startRegistration(kind: "Order only" | "Order and provide" = "Order only") {
    await this.tap("Register");
    await this.tap(new RegExp(`^${kind}`));
  }

  async signIn(email: string, password: string) {
    await this.fill({ "E-mail": email, Password: password });
    await this.tap("Sign in");
  }

  /** Rests before letting go, so that nothing carries on as a flick. */
  async drag(from: { x: number; y: number }, by: { x: number; y: number }) {
    const { mouse } = this.page;
    await mouse.move(from.x, from.y);
    await mouse.down();
    await mouse.move(from.x + by.x, from.y + by.y, { steps: 8 });
    await this.page.waitForTimeout(400);
    await mouse.move(from.x + by.x, from.y + by.y);
    await mouse.up();
  }
}
