import { act, fireEvent } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { Modal } from "react-native";
import { EditProfile } from "../../src/screens/EditProfile";
import { idle, launch, relaunch, screen, tap } from "../support/app";
import { picked } from "../support/hardware";
import { refusal } from "../support/link";
import { mailedCode } from "../support/mail";
import {
  answer,
  button,
  expectScreen,
  expectText,
  field,
  openTab,
  release,
  type,
} from "../support/screens";
import {
  makeCustomer,
  makeProvider,
  PASSWORD,
  server,
  takeFaults,
  uploadPhoto,
} from "../support/world";

async function openFromProfile(person, row) {
  const link = await launch(person);
  await openTab("Profile");
  await tap(row);
  return link;
}

/** Only a phone can send a file by its name, so the next upload gets a photo that is there already. */
async function expectUpload(link) {
  const url = await uploadPhoto(server);
  link.next("upload", answer({ url }, 201));
  return url;
}

/** Picks a photo, which is ready once the returned function has run. */
async function pickSlowly() {
  let finish;
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise((end) => (finish = end)));
  await tap("Gallery");
  return (result) => (finish(result), idle());
}

test("saving the profile waits for its photo, is locked meanwhile, and undoes no other change", async () => {
  const customer = await makeCustomer(server);
  const link = await openFromProfile(customer, /^Edit your details/);
  await customer.call("changeMe", { body: { phone: "+46701740699" } });
  await type("Name", "New Name");
  let finishPhoto = await pickSlowly();
  await tap("Save");
  await finishPhoto(Promise.reject(new Error("Unreadable")));
  expect(takeFaults()).toHaveLength(1);
  expectText(/no photo that can be used/);

  const photoUrl = await expectUpload(link);
  finishPhoto = await pickSlowly();
  await tap("Save");
  expect(field("Name")).toBeDisabled();
  // As Android's back button does.
  act(() => screen.UNSAFE_getByType(EditProfile).props.navigation.goBack());
  expectScreen("edit-profile");
  await finishPhoto(picked("file:///6000x4000.jpg"));
  expectScreen("profile");
  expect(await customer.call("me")).toMatchObject({
    name: "New Name",
    phone: "+46701740699",
    photoUrl,
  });
});

test("saving the vehicle waits for its photo, and undoes no other change", async () => {
  const provider = await makeProvider(server, { at: null });
  const link = await openFromProfile(provider, /^Edit your vehicle/);
  const { vehicle } = await provider.call("me");
  await provider.call("submitVehicle", { body: { ...vehicle, colour: "Red" } });
  await type("Cargo capacity (kg)", "1,000");
  const photoUrl = await expectUpload(link);
  const finishPhoto = await pickSlowly();
  await tap("Save vehicle");
  await finishPhoto(picked("file:///6000x4000.jpg"));
  expect((await provider.call("me")).vehicle).toMatchObject({
    colour: "Red",
    capacityKg: 1000,
    photoUrl,
  });
});

test("a deletion that is under way can't be closed as if it were called off", async () => {
  const link = await openFromProfile(await makeCustomer(server), "Delete my data");
  link.next("requestDeletion", { hold: "request" });
  await tap("Yes, delete my data");
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(button("Keep my account")).toBeDisabled();
  await release(link);
  expectScreen("welcome");
});

test("full registration resumes at either step, with its mistakes marked", async () => {
  const link = await launch();
  await tap("Register");
  await tap(/^Order and provide/);
  await type("E-mail", "ana@gmial.com");
  await type("Name", "Ana");
  await type("Phone", "+46 70 174 06 0");
  await (
    await pickSlowly()
  )(picked("file:///600x400.jpg"));
  await relaunch();
  expectText("First you, then your vehicle.");
  expect(screen.getByRole("alert")).toHaveTextContent(/isn't a whole phone number/);

  await type("Phone", "+४६ ७० १७४ ०६ ०५");
  await type("Password", PASSWORD);
  expectText("Did you mean ana@gmail.com?");
  expect(button("Create account")).toBeEnabled();
  await tap("Yes");
  await expectUpload(link);
  await tap("Create account");
  expect(link.calls("register")[0].body).toMatchObject({
    email: "ana@gmail.com",
    phone: "+46701740605",
  });

  await type("Cargo capacity (kg)", "99999");
  await relaunch();
  expect(screen.getByRole("alert")).toHaveTextContent(/^Capacity must be/);
  await tap("Discard");
  expect(field("Cargo capacity (kg)")).toHaveDisplayValue("200");
  await tap("Go back");
  await relaunch();
  expectScreen("home");
});

test("a reset code can be entered after a restart, and five wrong ones call for a new one", async () => {
  const { email } = (await makeCustomer(server)).user;
  await launch();
  await tap("Sign in");
  await tap("Forgot password?");
  await type("E-mail", email);
  await tap("Send code");
  await type("New password", "a new password 2");
  await type("Code", "00000000");
  for (let tries = 0; tries < 5; tries += 1) await tap("Set password");
  expectText("Too many wrong codes. Ask for a new one");
  await tap("Ask for a new code");
  await tap("Send code");

  await relaunch();
  await type("Code", await mailedCode());
  await type("New password", "a new password 2");
  await tap("Set password");
  expectScreen("sign-in");
  await relaunch();
  expectScreen("welcome");
});

test("a blocked account reads the server's message on signing in", async () => {
  const message = "This account is blocked. Contact help@example.com";
  (await launch()).next("signIn", refusal(403, "forbidden", message));
  await tap("Sign in");
  await type("E-mail", "ana@example.com");
  await type("Password", PASSWORD);
  await tap("Sign in");
  expectText(message);
});
