import { Param } from '@nestjs/common';
import { z } from 'zod';
import { slugSchema } from '../common/schemas.js';

export function UuidParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: z.uuid() });
}

export function SlugParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: slugSchema });
}
