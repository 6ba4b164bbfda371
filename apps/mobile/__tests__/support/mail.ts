import { server } from "./world";

/** The reset code in the last mail that the stand-in sent. */
export async function mailedCode() {
  const mails = await (await fetch(`${server.url}/stand-in/mail`)).json();
  return /\d{8}/.exec(mails.at(-1).text)[0];
}
