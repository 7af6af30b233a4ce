// Runs a test server for a parent process that cannot load it, as Jest cannot under React Native's presets.
import { systemClock } from '../platform/clock';
import { TestServer } from './server';

let aheadMs = 0;
const server = await TestServer.start({ nowMs: () => systemClock.nowMs() + aheadMs });

process.on('message', (message: { aheadMs: number }) => {
  ({ aheadMs } = message);
  process.send?.('done');
});
process.once('disconnect', () => void server.dispose());
process.send?.(server.url);
