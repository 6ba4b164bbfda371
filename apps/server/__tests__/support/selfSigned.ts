import { execFileSync } from "node:child_process";
import { join } from "node:path";

/** Writes a self-signed certificate for an IP address, and gives the settings that name its files. */
export function writeSelfSigned(folder: string, address: string) {
  const [TLS_CERT, TLS_KEY] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const command = "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test";
  const rest = ["-addext", `subjectAltName=IP:${address}`, "-out", TLS_CERT, "-keyout", TLS_KEY];
  execFileSync("openssl", [...command.split(" "), ...rest], { stdio: "pipe" });
  return { TLS_CERT, TLS_KEY };
}
