import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { writeFile } from 'node:fs/promises';
import { AppModule } from '../src/app.module.js';
import { SystemClock } from '../src/common/clock.js';
import type { ServerConfig } from '../src/config/server-config.js';

// Preview mode instantiates no provider, so the configuration is never read.
const appModule = AppModule.register({ config: {} as ServerConfig, clock: new SystemClock() });
const app = await NestFactory.create(appModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});
const description = new DocumentBuilder()
  .setTitle('Kasauti API')
  .setVersion('1')
  .addBearerAuth()
  .addSecurityRequirements('bearer')
  .build();
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
