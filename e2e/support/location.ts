import type { Phone } from "./phone";

/** Answers the browser's location prompt with No, as Playwright has no call for that. */
export async function denyLocation({ page }: Phone) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send("Target.getTargetInfo");
  await session.send("Browser.setPermission", {
    permission: { name: "geolocation" },
    setting: "denied",
    browserContextId: targetInfo.browserContextId,
  });
}
