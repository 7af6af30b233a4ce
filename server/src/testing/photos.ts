import { type ClientRequest, request } from 'node:http';
import { routes, urlOf } from '@fitness/core';
import sharp from 'sharp';

/** A plain JPEG. */
export function makePhoto({ width = 48, height = 64, colour = '#7c3aed' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

/** Sends the bytes as the start of a photo, and never the rest. The caller destroys it. */
export function stallUpload(serverUrl: string, token: string, bytes: Buffer): ClientRequest {
  const upload = request(serverUrl + urlOf(routes.uploadPhoto, {}), {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=edge' },
  });
  upload.write('--edge\r\ncontent-disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\n');
  upload.write(bytes);
  return upload.on('error', () => undefined);
}
