/** One phone's way to the server: the real client, through a proxy that makes faults. */
import { once } from "node:events";
import { createServer, request, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { createApiClient, type ApiClient } from "../../src/services/apiClient";

export type Fault =
  | { lose: "request" | "reply" }
  /** Until `release`, or for `ms` on the test's clock. */
  | { hold: "request" | "reply"; ms?: number }
  /** The server gets the request again this much later. */
  | { repeatAfterMs: number }
  /** Something other than the server answers. */
  | { status: number; type: string; text: string };

interface Call {
  name: string;
  body: unknown;
  query: unknown;
  token: string | null;
  fault?: Fault;
  /** The server's, once it has answered. */
  status?: number;
  waiting: boolean;
  letGo?: () => void;
}

/** A refusal in the server's own form. */
export const refusal = (status: number, code: string, message = "Try again"): Fault => ({
  status,
  type: "application/json",
  text: JSON.stringify({ code, message }),
});

export async function openLink(serverUrl: string, beforeCall: () => void) {
  const calls: Call[] = [];
  const planned: { name: string; fault?: Fault }[] = [];
  let forwarding = 0;

  async function forward({ url, method, headers }: IncomingMessage, body: Buffer) {
    forwarding += 1;
    try {
      const sent = request(serverUrl + url, { method, headers }).end(body);
      const [reply] = await once(sent, "response");
      return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
    } finally {
      forwarding -= 1;
    }
  }

  const hold = (call: Call, ms?: number) =>
    new Promise<void>((resolve) => {
      call.letGo = () => {
        call.letGo = undefined;
        resolve();
      };
      if (ms !== undefined) setTimeout(call.letGo, ms);
    });

  async function relay(incoming: IncomingMessage, outgoing: ServerResponse) {
    const call = calls[Number(incoming.headers["x-call"])];
    const { fault = {} } = call;
    const body = await buffer(incoming);
    if ("text" in fault)
      return outgoing.writeHead(fault.status, { "content-type": fault.type }).end(fault.text);
    if (fault.lose === "request") return outgoing.destroy();
    if (fault.hold === "request") await hold(call, fault.ms);
    const reply = await forward(incoming, body);
    call.status = reply.status;
    if ("repeatAfterMs" in fault) setTimeout(() => forward(incoming, body), fault.repeatAfterMs);
    if (fault.lose === "reply") return outgoing.destroy();
    if (fault.hold === "reply") await hold(call, fault.ms);
    outgoing.writeHead(reply.status, reply.headers).end(reply.body);
  }

  const proxy = createServer({ keepAliveTimeout: 0 }, relay).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  const url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  const link = {
    url,
    /** Decides for every call that has no planned fault. */
    weather: (_name: string): Fault | undefined => undefined,
    /** Befalls the next call of this name. With no fault, that call gets through any weather. */
    next: (name: string, fault?: Fault) => void planned.push({ name, fault }),
    cut: () => void (link.weather = () => ({ lose: "request" })),
    mend: () => void (link.weather = () => undefined),
    release: () => calls.forEach((call) => call.letGo?.()),
    calls: (name?: string) => calls.filter((call) => !name || call.name === name),
    busy: () => forwarding > 0 || calls.some(({ waiting, letGo }) => waiting && !letGo),

    connect(): ApiClient {
      const client = createApiClient(url);
      return {
        async call(name, input, token) {
          beforeCall();
          const index = planned.findIndex((plan) => plan.name === name);
          const fault = index < 0 ? link.weather(name) : planned.splice(index, 1)[0].fault;
          const call = { name, body: input.body, query: input.query, token, fault, waiting: true };
          const headers = { ...input.headers, "x-call": calls.push(call) - 1 };
          try {
            return await client.call(name, { ...input, headers }, token);
          } finally {
            call.waiting = false;
          }
        },
      };
    },

    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
  return link;
}

export type Link = Awaited<ReturnType<typeof openLink>>;
