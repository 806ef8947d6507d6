import {
  applyDecorators,
  HttpCode,
  HttpStatus,
  SerializeOptions,
  StandardSchemaSerializerInterceptor,
  UseInterceptors,
} from '@nestjs/common';
import { ApiDefaultResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { errorResponseSchema } from './api-error.js';

/** Documents a 200 response that the route serializes itself. */
export function DocumentsResponse(schema: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    ApiOkResponse({ standardSchema: schema }),
    ApiDefaultResponse({ standardSchema: errorResponseSchema }),
  );
}

/** Documents a 200 response and removes from it every field that `schema` does not list. */
export function Responds(schema: z.ZodType): MethodDecorator {
  return applyDecorators(
    DocumentsResponse(schema),
    SerializeOptions({ schema }),
    UseInterceptors(StandardSchemaSerializerInterceptor),
  );
}

export function RespondsNoContent(): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.NO_CONTENT),
    ApiNoContentResponse(),
    ApiDefaultResponse({ standardSchema: errorResponseSchema }),
  );
}
