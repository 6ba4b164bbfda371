import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import sharp from "sharp";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { LARGE_PHOTOS_HELD_MB, UPLOAD_MB } from "../src/limits";
import * as make from "./support/makers";
import { TINY_JPEG } from "./support/photo";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();
const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "#d62828" } });
const refusalOf = async (response) => ({ status: response.status, ...(await response.json()) });

async function asServed(bytes) {
  const { url } = await (await server.guest.upload(bytes)).json();
  await make.makeCustomer(server, { photoUrl: url });
  const response = await server.guest.request(url);
  expect(response.headers.get("content-type")).toBe("image/jpeg");
  return sharp(await response.arrayBuffer()).metadata();
}

function beginUpload(more) {
  const headers = { "content-type": "multipart/form-data; boundary=b", ...more };
  const upload = request(`${server.url}/uploads`, { method: "POST", headers });
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  return upload;
}

describe("uploading", () => {
  test("a 12-megapixel phone photo is turned upright, shrunk and stripped", async () => {
    const photo = picture(4032, 3024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "57/1 42/1 32/1" } });
    const served = await asServed(await photo.jpeg().toBuffer());
    expect(served).toMatchObject({ format: "jpeg", width: 768, height: 1024 });
    expect([served.exif, served.orientation]).toEqual([undefined, undefined]);
  });

  test("a small photo is not enlarged", async () => {
    expect(await asServed(TINY_JPEG)).toMatchObject({ width: 8, height: 8 });
  });

  test("what is not a whole JPEG is refused", async () => {
    const jpeg = await picture(800, 800).jpeg().toBuffer();
    const files = [await picture(8, 8).png().toBuffer(), Buffer.alloc(0), jpeg.subarray(0, 2000)];
    for (const bytes of files) {
      const refusal = await refusalOf(await server.guest.upload(bytes));
      expect(refusal).toMatchObject({ status: 400, fields: { file: refusal.message } });
    }
  });

  test("a request without the file field is told what to send", async () => {
    const post = (type, body) =>
      server.guest.request("/uploads", { method: "POST", headers: { "content-type": type }, body });
    const responses = [
      await server.guest.upload(TINY_JPEG, "photo"),
      await server.guest.request("/uploads", { method: "POST" }),
      await post("application/json", "{}"),
      await post("multipart/form-data", "no boundary"),
      await post(
        "multipart/form-data; boundary=b",
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
      ),
    ];
    for (const response of responses) {
      expect((await refusalOf(response)).message).toContain("field named file");
    }
  });

  test("too many bytes or pixels are refused by name", async () => {
    for (const excess of [1, 10e6]) {
      const heavy = await server.guest.upload(Buffer.alloc(UPLOAD_MB * 2 ** 20 + excess));
      expect(await refusalOf(heavy)).toMatchObject({
        status: 413,
        message: "A photo can be at most 15 MB",
      });
    }
    // The frame header holds height and width, and is all that is read before the refusal.
    const vast = Buffer.from(TINY_JPEG);
    vast.writeUInt32BE(0x4000_4000, vast.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    expect(await refusalOf(await server.guest.upload(vast))).toMatchObject({
      status: 413,
      message: "A photo can have at most 52 megapixels",
    });
  });

  test.each([
    ["stated", { "content-length": 100e6 }, 0],
    ["counted", {}, (UPLOAD_MB + 1) * 2 ** 20],
  ])("too many bytes, once %s, are refused without the rest", async (_how, length, sent) => {
    const upload = beginUpload(length);
    upload.write(Buffer.alloc(sent));
    const [response] = await once(upload, "response");
    expect(await json(response)).toMatchObject({ message: "A photo can be at most 15 MB" });
    upload.destroy();
  });

  test("a client that closes its connections may send all its bytes before it is refused", async () => {
    const upload = beginUpload({ connection: "close" });
    upload.write(Buffer.alloc(3 * UPLOAD_MB * 2 ** 20));
    upload.end("\r\n--b--\r\n");
    const [[response]] = await Promise.all([once(upload, "response"), once(upload, "finish")]);
    expect(await json(response)).toMatchObject({ code: "too_large" });
  });

  test("large photos are read one at a time, from a short queue that small ones pass", async () => {
    const large = Buffer.concat([await picture(1025, 1024).jpeg().toBuffer()], UPLOAD_MB * 2 ** 20);
    let release;
    const read = vi.spyOn(sharp.prototype, "toBuffer");
    onTestFinished(() => read.mockRestore());
    read.mockReturnValueOnce(new Promise((resolve) => (release = resolve)));
    const taken = LARGE_PHOTOS_HELD_MB / UPLOAD_MB;
    const uploads = Array.from({ length: taken + 1 }, () => server.guest.upload(large));
    const refused = await Promise.race(uploads);
    expect(refused.headers.get("retry-after")).toBe("5");
    expect(await refusalOf(refused)).toMatchObject({
      status: 429,
      message: "Too many large photos are waiting. Try again soon, or send it at 1024 px",
    });
    expect(read).toHaveBeenCalledTimes(1);
    expect((await server.guest.upload(TINY_JPEG)).status).toBe(201);
    release(TINY_JPEG);
    expect((await Promise.all(uploads)).filter(({ ok }) => ok)).toHaveLength(taken);
    expect((await server.guest.upload(large)).status).toBe(201);
  });
});
