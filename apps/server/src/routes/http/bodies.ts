import { once } from "node:events";
import multipart from "@fastify/multipart";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { UPLOAD_MB } from "../../limits";
import { invalidField, Refusal } from "../../refusal";

const JSON_TYPE = "application/json";
const UPLOAD_BYTES = UPLOAD_MB * 2 ** 20;
/** Room for a form's boundaries, headers and other fields. */
const FORM_BYTES = 64 * 1024;
const refuse = (message: string) => new Refusal("invalid", { message });

/** Takes JSON, and an empty body under any content type, as clients send on a bare POST. */
export function acceptJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(JSON_TYPE, { parseAs: "string" }, (request, text, done) => {
    if (text === "") return done(null);
    void parseJson(request, text, (error, body: unknown) =>
      done(error && refuse("The request is not valid JSON"), body),
    );
  });
  app.addContentTypeParser<Buffer>("*", { parseAs: "buffer" }, (_request, bytes, done) =>
    done(bytes.length > 0 ? refuse(`Send the request as ${JSON_TYPE}`) : null),
  );
}

/** For a scope of its own. Whatever is not multipart is left for `readUpload` to refuse. */
export async function acceptUploads(scope: FastifyInstance) {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser("*", (_request, _stream, done) => done(null));
  await scope.register(multipart, {
    // The plugin's own check misses a file that is only just too large.
    throwFileSizeLimit: false,
    limits: { fileSize: UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
}

function refuseForm(): never {
  throw invalidField("file", "Send one photo, as the multipart field named file");
}

function refuseSize(): never {
  throw new Refusal("too_large", { message: `A photo can be at most ${UPLOAD_MB} MB` });
}

/** Otherwise a reply ends the connection, and a client that is still sending would never read it. */
const staysOpen = ({ raw, headers }: FastifyRequest) =>
  raw.httpVersion !== "1.0" && !/close/i.test(headers.connection ?? "");

/** Where it can, refuses a file that is too large without waiting for the rest of it. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const early = staysOpen(request);
  if (early && Number(request.headers["content-length"]) > UPLOAD_BYTES + FORM_BYTES) refuseSize();
  const part = await request.file().catch(refuseForm);
  if (!part) refuseForm();
  const bytes = part.toBuffer();
  await (early ? Promise.race([bytes, once(part.file, "limit")]) : bytes).catch(refuseForm);
  if (part.file.truncated) refuseSize();
  return part.fieldname === "file" ? bytes : refuseForm();
}
