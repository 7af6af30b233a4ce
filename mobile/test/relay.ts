import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, type Socket, connect, createServer } from 'node:net';

const FAULTS = ['cut', 'lost reply', '503'] as const;
const REQUEST_LINE = /^(GET|POST|PUT|PATCH|DELETE) \//;
const UNAVAILABLE = 'HTTP/1.1 503 Service Unavailable\r\nconnection: close\r\ncontent-length: 4\r\n\r\nDown';

/** Numbers from 0 up to 1, the same for each seed. */
export function seededRandom(seed: string) {
  let draws = 0;
  return () => createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

/** A TCP relay on loopback that spoils a share of the HTTP requests and of the socket's frames. */
export class Relay {
  url = '';
  faultShare = 0;
  /** Each like "http cut" or "socket lost reply". */
  readonly faults: string[] = [];
  private readonly connections = new Set<Socket>();
  private readonly listener = createServer((client) => this.carry(client));

  constructor(
    private readonly serverUrl: string,
    private readonly random: () => number,
  ) {}

  async start() {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  cutAll() {
    this.connections.forEach((connection) => connection.destroy());
  }

  stop() {
    this.listener.close();
    this.cutAll();
  }

  private drawFault(channel: 'http' | 'socket') {
    if (this.random() >= this.faultShare) return undefined;
    const choices = channel === 'http' ? FAULTS : FAULTS.slice(0, 2);
    const fault = choices[Math.floor(this.random() * choices.length)];
    this.faults.push(`${channel} ${fault}`);
    return fault;
  }

  private carry(client: Socket) {
    const server = connect({ port: Number(new URL(this.serverUrl).port), host: '127.0.0.1', noDelay: true });
    client.setNoDelay();
    for (const [end, other] of [
      [client, server],
      [server, client],
    ] as const) {
      this.connections.add(end);
      end.on('error', () => undefined).on('close', () => other.end());
    }

    let isSocket = false;
    let losesReply = false;
    client.on('data', (bytes: Buffer) => {
      if (client.writableEnded) return;
      const text = bytes.toString('latin1');
      const opensSocket = /^upgrade: websocket/im.test(text);
      const isRequest = REQUEST_LINE.test(text) && !opensSocket;
      const fault = isSocket ? this.drawFault('socket') : isRequest && this.drawFault('http');
      isSocket ||= opensSocket;
      losesReply ||= fault === 'lost reply';
      if (fault === '503') return void client.end(UNAVAILABLE);
      server.write(fault === 'cut' ? bytes.subarray(0, bytes.length / 2) : bytes);
      if (fault === 'cut') client.destroy();
    });
    // The server answers only after it has committed.
    server.on('data', (bytes) => (losesReply ? client.destroy() : client.write(bytes)));
  }
}
