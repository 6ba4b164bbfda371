import multipart from "@fastify/multipart";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { UPLOAD_MB } from "../../limits";
import { invalidField, Refusal } from "../../refusal";

const JSON_TYPE = "application/json";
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
    limits: { fileSize: UPLOAD_MB * 2 ** 20, files: 1, fields: 10, fieldSize: 1024 },
  });
}

const noFile = () => invalidField("file", "Send one photo, as the multipart field named file");

export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    const bytes = await part?.toBuffer();
    if (bytes && part?.fieldname === "file") return bytes;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal("too_large", { message: `A photo can be at most ${UPLOAD_MB} MB` });
    }
    // Anything else is the parser's way of saying that the form is malformed.
  }
  throw noFile();
}
