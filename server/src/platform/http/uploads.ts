import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyRequest } from 'fastify';
import { invalid } from '../refusal';
import type { ReadUpload } from './handlers';

const EMPTY_UPLOAD = invalid('empty-upload', 'The photo did not arrive. Try again.');

/** It has no name, so the system frees it once it is closed, even by a crash. */
export async function openScratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `fitness-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

async function receive(request: FastifyRequest, field: string, file: FileHandle): Promise<void> {
  // The parser would wait for ever for a sender who has already gone.
  if (request.socket.destroyed || request.headers['content-length'] === '0') throw EMPTY_UPLOAD;
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== field)
    throw invalid('invalid-input', `Send the file as multipart form data, in the field "${field}".`);
  await writeFile(file, part.file).catch((error: NodeJS.ErrnoException) => {
    // A full disk is the server's fault.
    if (error.syscall) throw error;
    if (!part.file.truncated) throw EMPTY_UPLOAD;
  });
  // The parser can cut a file off at the limit without failing, so its flag is what decides.
  if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
  if (part.file.bytesRead === 0) throw EMPTY_UPLOAD;
}

/** Keeps the request's file on disk while `use` runs, so that a slow or waiting upload holds no memory. */
export async function withUpload<Result>(
  request: FastifyRequest,
  field: string,
  use: (readUpload: ReadUpload) => Promise<Result>,
): Promise<Result> {
  const file = await openScratchFile();
  try {
    await receive(request, field, file);
    return await use(async () => {
      // Its sender has given up waiting, and will send it again.
      if (request.socket.destroyed) throw EMPTY_UPLOAD;
      const { size } = await file.stat();
      return (await file.read({ buffer: Buffer.alloc(size), position: 0 })).buffer;
    });
  } finally {
    await file.close();
  }
}
