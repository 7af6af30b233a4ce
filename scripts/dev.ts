import { networkInterfaces } from 'node:os';
import getPort from 'get-port';
import { MOBILE_DIR } from './lib/paths';
import { run, runScript, say } from './lib/run';

const EVERY_ADDRESS = '0.0.0.0';
const USUAL_EXPO_PORT = 8081;

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

const HOST = process.env.HOST || EVERY_ADDRESS;
const PORT = process.env.PORT || '3000';
const address = HOST === EVERY_ADDRESS ? lanAddress() : HOST;
const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${address}:${PORT}`;
const expoPort = await getPort({ port: USUAL_EXPO_PORT });
const webOrigins = ['localhost', '127.0.0.1', address].map((host) => `http://${host}:${expoPort}`);

say(`The app will use the server at ${apiUrl}. If your phone cannot reach that address, set HOST.`);

await runScript(async () => {
  // Expo gets the keyboard, for its QR code and shortcuts.
  const server = run('tsx', ['watch', '--clear-screen=false', 'server/src/main.ts'], {
    env: { HOST, PORT, CORS_ORIGIN: webOrigins.join(',') },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const expo = run('expo', ['start', '--port', String(expoPort), ...process.argv.slice(2)], {
    cwd: MOBILE_DIR,
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_TELEMETRY: '1' },
  });
  try {
    await Promise.race([server, expo]);
  } finally {
    server.kill();
    expo.kill();
  }
});
