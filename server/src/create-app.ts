import fastifyCompress from '@fastify/compress';
import fastifyMultipart from '@fastify/multipart';
import type { NestApplicationOptions } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule, type AppOptions } from './app.module.js';
import type { Database } from './database/database.js';
import { DATABASE } from './database/database.module.js';
import { ApiErrorFilter } from './http/api-error.filter.js';
import { removeEmptyBodyContentType } from './http/empty-body.js';
import { createOverloadHook } from './http/overload.js';
import { createValidationPipe } from './http/validation.pipe.js';

const BODY_LIMIT_BYTES = 256 * 1024;
const MAX_PATH_PARAMETER_LENGTH = 200;

/** A smaller body fits in a few packets, and compressing it costs more than producing it. */
const MIN_COMPRESSED_BYTES = 4096;

/** The headers that OWASP's REST Security Cheat Sheet lists for an API that serves no HTML. */
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

/** The app derives its clock offset from this header of any response. */
export const SERVER_TIME_HEADER = 'x-server-time';

export async function createApp(
  options: AppOptions,
  nestOptions: NestApplicationOptions = {},
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: options.config.TRUSTED_PROXIES ?? false,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(options),
    adapter,
    nestOptions,
  );
  await app.register(fastifyMultipart);
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    globalDecompression: false,
    threshold: MIN_COMPRESSED_BYTES,
  });
  adapter
    .getInstance()
    .addHook('onRequest', createOverloadHook(app.get<Database>(DATABASE).$client));
  adapter.getInstance().addHook('onRequest', removeEmptyBodyContentType);
  adapter.getInstance().addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, options.clock.now().toISOString());
    reply.headers(SECURITY_HEADERS);
    done();
  });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ApiErrorFilter());
  return app;
}
