import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { reasonOf } from '../log';
import type { Settings } from '../settings';
import { MissingPhoto, type PhotoStore, StoreOutage } from './store';

const TIMEOUT_MS = 10_000;
/** A healthy S3 store answers 500 or 503 now and then, and expects the request again. */
const RETRY_AFTER_MS = [200, 1000];

export function bucketClient(settings: Settings): AwsClient {
  return new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
  });
}

// The client's own `fetch` hands the signal to a request that can be garbage-collected, and then never times out.
async function send(request: Request): Promise<{ response: Response; answer: Buffer }> {
  try {
    const response = await fetch(request, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { response, answer: Buffer.from(await response.arrayBuffer()) };
  } catch (error) {
    throw new StoreOutage(`The photo store did not answer: ${reasonOf((error as Error).cause ?? error)}`);
  }
}

/** Photos in an S3-compatible bucket, which several server processes can share. */
export function bucketStore(bucketUrl: string, settings: Settings): PhotoStore {
  const bucket = bucketClient(settings);
  const exchange = async (
    method: string,
    name: string,
    body?: Uint8Array<ArrayBuffer>,
    failures = 0,
  ): Promise<Buffer> => {
    const request = await bucket.sign(`${bucketUrl}/${name}`, { method, body });
    const { response, answer } = await send(request);
    if (response.ok) return answer;
    if (response.status >= 500 && failures < RETRY_AFTER_MS.length) {
      await sleep(RETRY_AFTER_MS[failures]);
      return exchange(method, name, body, failures + 1);
    }
    const code = /<Code>(\w+)/.exec(answer.toString())?.[1];
    if (code === 'NoSuchKey') throw new MissingPhoto(name);
    const Failure = response.status >= 500 ? StoreOutage : Error;
    throw new Failure(`The photo store answered ${response.status} ${code ?? response.statusText}.`);
  };

  return {
    put: async (name, bytes) => void (await exchange('PUT', name, new Uint8Array(bytes))),
    get: (name) => exchange('GET', name),
    remove: async (name) => void (await exchange('DELETE', name)),
  };
}
