import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { z } from 'zod';
import { ApiError } from './api-error.js';

const MAX_DETAIL_COUNT = 20;

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (allIssues): ApiError => {
      const issues = (allIssues as z.core.$ZodIssue[]).slice(0, MAX_DETAIL_COUNT);
      const details = issues.map(({ path, code }) => ({ path: path.join('.'), code }));
      const message = issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
      return new ApiError('invalid_request', message, { details });
    },
  });
}
