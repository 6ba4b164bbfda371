/** Registering, signing in and looking after the account. */
import sharp from "sharp";
import { createClient } from "../apps/server/demo/client";
import {
  ANY_CALL,
  expect,
  expectRefusal,
  failCalls,
  makeCustomer,
  NEW_ACCOUNT,
  PASSWORD,
  PLACES,
  test,
} from "./support";

test("registration reads details as people type them", async ({ server, openPhone }) => {
  await makeCustomer(server, { email: "taken@example.com" });
  const phone = await openPhone(server);
  expectRefusal(phone, /^\/auth\/register$/);
  await phone.startRegistration();
  await phone.addPhoto();
  await phone.fill({ ...NEW_ACCOUNT, Name: "<b>Al</b>", Phone: "0701740605" });
  await expect(phone.alert("Start with the country code")).toBeVisible();

  await phone.fill({ Phone: "+46 70-174 06 05", "E-mail": " Taken@Example.COM " });
  await phone.tap("Create account");
  await expect(phone.field("E-mail")).toHaveAttribute("aria-invalid", "true");
  await phone.fill({ "E-mail": " Ana@Example.COM " });
  await phone.tap("Create account");

  await phone.openTab("Profile");
  await expect(phone.screen("profile")).toContainText("<b>Al</b>ana@example.com+46701740605");
});

test("a failed upload keeps the form, and a retry sends a square JPEG on white", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server);
  await phone.startRegistration();
  await phone.fill(NEW_ACCOUNT);
  await phone.pickFile(Buffer.from("Not a picture"));
  await expect(phone.alert("no photo that can be used")).toBeVisible();
  const clear = sharp({ create: { width: 1600, height: 1200, channels: 4, background: "#0000" } });
  await phone.pickFile(await clear.png().toBuffer(), "png");
  const mend = await failCalls(phone, /^\/uploads$/);
  await phone.tap("Create account");
  await expect(phone.id("failure")).toContainText("The photo couldn't be uploaded");
  await expect(phone.field("Name")).toHaveValue(NEW_ACCOUNT.Name);

  await mend();
  await phone.tap("Try again");
  await phone.sees("home");
  const guest = createClient(server.url);
  const body = { email: NEW_ACCOUNT["E-mail"], password: NEW_ACCOUNT.Password };
  const { user } = await guest.call("signIn", { body });
  const stored = await (await guest.request(user.photoUrl)).arrayBuffer();
  expect(await sharp(stored).metadata()).toMatchObject({
    format: "jpeg",
    width: 1024,
    height: 1024,
  });
  expect((await sharp(stored).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test("the profile is edited, and a new e-mail needs the password", async ({ scene }) => {
  const { phone } = await scene.customerAtHome();
  expectRefusal(phone, /^\/me$/);
  await phone.openTab("Profile");
  for (const name of ["Zoë O'Brien", "李娜"]) {
    await phone.tap("Edit your details");
    await phone.fill({ Name: name, Phone: "0046701740699" });
    await phone.tap("Save");
    await expect(phone.screen("profile")).toContainText(new RegExp(`${name}.*\\+46701740699`));
  }

  await phone.tap("Edit your details");
  await phone.fill({ "E-mail": "moved@example.com" });
  await expect(phone.button("Save")).toBeDisabled();
  await phone.fill({ "Current password": "a wrong guess 1" });
  await phone.tap("Save");
  await expect(phone.field("Current password")).toHaveAttribute("aria-invalid", "true");
  await phone.fill({ "Current password": PASSWORD });
  await phone.tap("Save");
  await expect(phone.screen("profile")).toContainText("moved@example.com");
});

test("a forgotten password is replaced by a mailed code", async ({ server, openPhone }) => {
  const { email } = (await makeCustomer(server)).user;
  const phone = await openPhone(server);
  expectRefusal(phone, /^\/auth\/(login|reset)$/);
  await phone.tap("Sign in");
  await phone.signIn(email, "a wrong guess 1");
  await expect(phone.alert(/password/)).toBeVisible();
  await phone.tap("Forgot password?");
  await phone.tap("Send code");

  await expect.poll(server.mails).toMatchObject([{ to: email }]);
  const code = /\d{8}/.exec((await server.mails())[0]?.text ?? "")?.[0] ?? "";
  await phone.fill({ Code: code, "New password": "a new password 2" });
  await phone.tap("Set password");
  await phone.sees("sign-in");
  await expect(phone.alert(/password/)).toBeHidden();
  await phone.signIn(email, "a new password 2");
  await phone.sees("home");
});

test("a 401 leads to Sign In and keeps drafts, for that account only", async ({
  server,
  scene,
}) => {
  const { customer, phone } = await scene.customerAtHome();
  await phone.startOrder("airfield");
  await phone.fill({ "Comment (optional)": "Gate code 1234" });
  expectRefusal(phone, ANY_CALL);
  await customer.call("signOut");
  await phone.tap("Place order");
  await expect(phone.screen("sign-in")).toContainText("You were signed out");

  await phone.signIn(customer.user.email, PASSWORD);
  await expect(phone.id("dropoff-field")).toContainText(PLACES.airfield.label);
  await phone.tap("Continue");
  await expect(phone.field("Comment (optional)")).toHaveValue("Gate code 1234");

  await phone.tap("Go back");
  await phone.openTab("Profile");
  await phone.tap("Sign out");
  await phone.tap("Yes, sign out");
  await phone.tap("Sign in");
  await phone.signIn((await makeCustomer(server)).user.email, PASSWORD);
  await phone.startOrder("market");
  await expect(phone.field("Comment (optional)")).toHaveValue("");
});
