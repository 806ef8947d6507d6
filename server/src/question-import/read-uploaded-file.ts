import '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error.js';
import { MAX_FILE_BYTES } from './import-limits.js';

/** Room for the boundaries and part headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** Yields the bytes of the request's file part. Nothing is read before the session is checked. */
export async function* readUploadedFile(request: FastifyRequest): AsyncGenerator<Buffer> {
  const sizeError = new ApiError('payload_too_large', `The file exceeds ${MAX_FILE_BYTES} bytes`);
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
    throw sizeError;
  try {
    const part = await request.file({
      limits: { fileSize: MAX_FILE_BYTES, files: 1, parts: 10, fieldSize: 1024 },
    });
    if (!part) throw new Error('it has no file part');
    for await (const bytes of part.file) {
      if (part.file.truncated) break;
      yield bytes;
    }
    if (part.file.truncated) throw sizeError;
  } catch (error) {
    if (error === sizeError || !(error instanceof Error)) throw error;
    throw new ApiError(
      'invalid_request',
      `The body is not a multipart file upload: ${error.message}`,
    );
  }
}
