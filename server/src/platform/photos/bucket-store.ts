import { AwsClient } from 'aws4fetch';
import type { Settings } from '../settings';
import { MissingPhoto, type PhotoStore } from './store';

const TIMEOUT_MS = 15_000;

export function bucketClient(settings: Settings): AwsClient {
  return new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    // For a passing 500. After that the app retries, and tells the user meanwhile.
    retries: 2,
  });
}

/** Photos in an S3-compatible bucket, which several server processes can share. */
export function bucketStore(bucketUrl: string, settings: Settings): PhotoStore {
  const bucket = bucketClient(settings);
  const exchange = async (method: string, name: string, body?: Uint8Array<ArrayBuffer>): Promise<Buffer> => {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await bucket.fetch(`${bucketUrl}/${name}`, { method, body, signal });
    const answer = Buffer.from(await response.arrayBuffer());
    if (response.ok) return answer;
    const code = /<Code>(\w+)/.exec(answer.toString())?.[1];
    if (code === 'NoSuchKey') throw new MissingPhoto(name);
    throw new Error(`The photo store answered ${response.status} ${code ?? response.statusText}.`);
  };

  return {
    put: async (name, bytes) => void (await exchange('PUT', name, new Uint8Array(bytes))),
    get: (name) => exchange('GET', name),
    remove: async (name) => void (await exchange('DELETE', name)),
  };
}
