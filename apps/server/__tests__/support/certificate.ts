import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { scratchFolder } from "./realServer";

/** The files of a self-signed certificate for an IP address. */
export async function makeCertificate(
  address: string,
  keyType = "ec -pkeyopt ec_paramgen_curve:P-256",
) {
  const folder = await scratchFolder();
  const [TLS_CERT, TLS_KEY] = ["cert.pem", "key.pem"].map((name) => join(folder, name));
  const command = `req -x509 -newkey ${keyType} -nodes -subj /CN=test`;
  const rest = ["-addext", `subjectAltName=IP:${address}`, "-out", TLS_CERT, "-keyout", TLS_KEY];
  execFileSync("openssl", [...command.split(" "), ...rest], { stdio: "pipe" });
  return { TLS_CERT, TLS_KEY };
}
