import type { ServerWebSocket } from "bun";

/** A Socket.IO packet. An acknowledgement has the name of the request that it answers. */
export interface Packet {
  kind: "request" | "ack" | "event";
  name: string;
  payload: unknown;
}

/** "cut" loses the packet and the connection with it. "hold" keeps it until `release`. */
export type Fate = "pass" | "drop" | "hold" | "cut";

interface Tunnel {
  upstream: WebSocket;
  names: Map<string, string>;
}

const PACKET = /^4([23])(\d*)(\[.*)$/s;

/** The network between one device and its server: a proxy on loopback that can lose or change what passes. */
export class FaultyLink {
  /** Every packet that was offered to the link, whatever became of it. */
  readonly packets: Packet[] = [];
  /** Decides what becomes of each packet, and may change its payload. */
  judge: (packet: Packet) => Fate = () => "pass";
  /** May replace the answer to an HTTP request. */
  intercept: (request: Request, forward: () => Promise<Response>) => Promise<Response> = (_, forward) => forward();
  private isCut = false;
  private once: { kind: Packet["kind"]; name: string; fate: Fate; done: () => void }[] = [];
  private held: (() => void)[] = [];
  private readonly sockets = new Set<ServerWebSocket<Tunnel>>();
  private readonly proxy;

  /** `serverUrl` may be changed, as a load balancer would. */
  constructor(public serverUrl: string) {
    this.proxy = Bun.serve<Tunnel>({
      hostname: "127.0.0.1",
      port: 0,
      idleTimeout: 0,
      fetch: (request, proxy) => {
        if (this.isCut) return new Response(null, { status: 502 });
        const { pathname, search } = new URL(request.url);
        const target = this.serverUrl + pathname + search;
        if (!request.headers.has("upgrade")) return this.intercept(request, () => this.forward(request, target));
        proxy.upgrade(request, { data: { upstream: new WebSocket(target.replace("http", "ws")), names: new Map() } });
        return undefined;
      },
      websocket: {
        open: (socket) => {
          const { upstream } = socket.data;
          this.sockets.add(socket);
          upstream.onmessage = ({ data }) => this.carry(socket, data, "down", (frame) => socket.send(frame));
          upstream.onclose = () => socket.close();
        },
        message: (socket, data) => this.carry(socket, String(data), "up", (frame) => socket.data.upstream.send(frame)),
        close: (socket) => {
          this.sockets.delete(socket);
          socket.data.upstream.close();
        },
      },
    });
  }

  get url(): string {
    return this.proxy.url.origin;
  }

  cut(): void {
    this.isCut = true;
    this.held = [];
    for (const socket of this.sockets) socket.terminate();
  }

  restore(): void {
    this.isCut = false;
  }

  /** Resolves once the next such packet has met this fate. */
  next(kind: Packet["kind"], name: string, fate: Fate): Promise<void> {
    return new Promise((done) => this.once.push({ kind, name, fate, done }));
  }

  release(): void {
    for (const deliver of this.held.splice(0)) deliver();
  }

  /** Ends every fault. */
  heal(): void {
    this.judge = () => "pass";
    this.intercept = (_, forward) => forward();
    this.once = [];
    this.restore();
    this.release();
  }

  async close(): Promise<void> {
    this.cut();
    void this.proxy.stop(true);
  }

  private async forward(request: Request, target: string): Promise<Response> {
    const body = request.body ? await request.arrayBuffer() : undefined;
    const headers = new Headers(request.headers);
    headers.set("accept-encoding", "identity");
    const response = await fetch(target, { method: request.method, headers, body, keepalive: false }).catch(() => null);
    return response && !this.isCut ? response : new Response(null, { status: 502 });
  }

  private carry(socket: ServerWebSocket<Tunnel>, frame: string, way: "up" | "down", send: (frame: string) => void) {
    const [, type, id = "", json] = PACKET.exec(frame) ?? [];
    if (!json) return send(frame);
    const { names } = socket.data;
    const args = JSON.parse(json);
    const packet: Packet =
      type === "3"
        ? { kind: "ack", name: names.get(id) ?? "", payload: args[0] }
        : { kind: way === "up" ? "request" : "event", name: args[0], payload: args[1] };
    if (way === "up") names.set(id, packet.name);
    this.packets.push(packet);

    const rule = this.once.find(({ kind, name }) => kind === packet.kind && name === packet.name);
    this.once = this.once.filter((other) => other !== rule);
    const fate = rule?.fate ?? this.judge(packet);
    const deliver = () => send(`4${type}${id}${JSON.stringify(args.with(-1, packet.payload))}`);
    if (fate === "pass") deliver();
    else if (fate === "hold") this.held.push(deliver);
    else if (fate === "cut") this.cut();
    rule?.done();
  }
}
