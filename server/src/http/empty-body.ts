import type { onRequestHookHandler } from 'fastify';

/** Many clients name a content type on every request, and Fastify refuses an empty JSON body. */
export const removeEmptyBodyContentType: onRequestHookHandler = ({ raw }, _reply, done) => {
  const { 'content-length': contentLength = '0', 'transfer-encoding': encoding } = raw.headers;
  if (contentLength === '0' && encoding === undefined) delete raw.headers['content-type'];
  done();
};
