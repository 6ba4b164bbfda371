import UPNG from "@pdf-lib/upng";
import { crops, saves } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { photos } from "../../src/services/photos";
import { picked } from "../support/hardware";

test.each([
  ["4032x3024.heic", "1024x1024", { originX: 504, originY: 0, width: 3024, height: 3024 }],
  ["301x600.png", "301x301", { originX: 0, originY: 149, width: 301, height: 301 }],
  ["1024x1024.jpg", "1024x1024", { originX: 0, originY: 0, width: 1024, height: 1024 }],
])("%s becomes a JPEG of %s, cut from the middle", async (file, size, crop) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(`file:///${file}`));
  expect(await photos.pick("gallery")).toEqual({ uri: `file:///${size}.jpeg` });
  expect(crops.at(-1)).toEqual(crop);
});

const pngOf = (pixels) =>
  Buffer.from(UPNG.encode([Uint8Array.from(pixels.flat()).buffer], 2, 2, 0));

async function pickPng(png) {
  const uri = `data:image/png;base64,${png.toString("base64")}`;
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri, mimeType: "image/png" }],
  });
  expect(await photos.pick("gallery")).toEqual({ uri: "file:///2x2.jpeg" });
}

test("an opaque PNG isn't encoded again in JavaScript", async () => {
  const png = pngOf(Array(4).fill([200, 0, 0, 255]));
  const encode = jest.spyOn(UPNG, "encode");
  await pickPng(png);
  expect(encode).not.toHaveBeenCalled();
  encode.mockRestore();
});

test("a transparent PNG is laid on white before it becomes a JPEG", async () => {
  const pixels = [
    [0, 0, 0, 0],
    [200, 0, 0, 255],
    [0, 0, 0, 128],
    [0, 100, 200, 51],
  ];
  await pickPng(pngOf(pixels));
  const [saved] = UPNG.toRGBA8(UPNG.decode(Buffer.from(saves.at(-1).base64, "base64")));
  expect([...new Uint8Array(saved)]).toEqual(
    [
      [255, 255, 255, 255],
      [200, 0, 0, 255],
      [127, 127, 127, 255],
      [204, 224, 244, 255],
    ].flat(),
  );
});

describe.each([
  ["camera", ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  ["gallery", ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
])("the %s", (source, ask, open) => {
  test("isn't opened when denied", async () => {
    ask.mockResolvedValue({ granted: false });
    expect(await photos.pick(source)).toEqual({ denied: true });
    expect(open).not.toHaveBeenCalled();
  });

  test("offers a square crop, and gives nothing when the user backs out", async () => {
    open.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pick(source)).toEqual({ uri: null });
    expect(open.mock.lastCall[0]).toMatchObject({ allowsEditing: true, aspect: [1, 1] });
  });
});

test("after Android ends the app, the photo is recovered, absent, or an error", async () => {
  expect(await photos.recover()).toBeNull();
  ImagePicker.getPendingResultAsync.mockResolvedValue(picked("file:///2000x1500.jpg"));
  expect(await photos.recover()).toBe("file:///1024x1024.jpeg");
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: "ERR", message: "Unreadable" });
  await expect(photos.recover()).rejects.toThrow("Unreadable");
});

test("an upload reaches the phone's networking as one part, with the boundary left to it", async () => {
  // What a phone bundles: React Native's FormData, and axios's build for XMLHttpRequest.
  const headers = {};
  let sent;
  globalThis.FormData = require("react-native/Libraries/Network/FormData").default;
  globalThis.XMLHttpRequest = class {
    onloadend = null;
    status = 201;
    responseText = '{"url":"/uploads/1.jpg"}';
    open() {}
    getAllResponseHeaders = () => "content-type: application/json";
    setRequestHeader = (name, value) => (headers[name.toLowerCase()] = value);
    send(body) {
      sent = body;
      this.onloadend();
    }
  };
  jest.doMock("axios", () =>
    jest.requireActual("../../../../node_modules/axios/dist/browser/axios.cjs"),
  );
  const client = require("../../src/services/apiClient").createApiClient("https://rides.example");

  const form = await photos.toUploadForm("file:///1024x1024.jpeg");
  expect(await client.call("upload", { form }, null)).toMatchObject({
    data: { url: "/uploads/1.jpg" },
  });
  expect(headers).not.toHaveProperty("content-type");
  expect(sent.getParts()).toMatchObject([
    { fieldName: "file", uri: "file:///1024x1024.jpeg", name: "photo.jpg", type: "image/jpeg" },
  ]);
});
