import { scratchFolder } from "./realServer";
import { writeSelfSigned } from "./selfSigned";

/** The files of a self-signed certificate for an IP address, removed after the test. */
export const makeCertificate = async (address: string) =>
  writeSelfSigned(await scratchFolder(), address);
