import { applyDecorators, Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { ApiDefaultResponse, ApiOkResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorators.js';
import { errorResponseSchema } from '../http/api-error.js';
import {
  exportQuerySchema,
  templateQuerySchema,
  type ExportQuery,
  type TemplateQuery,
} from './question-export.schemas.js';
import { CONTENT_TYPES, QuestionExportService } from './question-export.service.js';

function RespondsSpreadsheet(): MethodDecorator {
  const media = { schema: { type: 'string', format: 'binary' } } as const;
  return applyDecorators(
    ApiOkResponse({ content: { [CONTENT_TYPES.csv]: media, [CONTENT_TYPES.xlsx]: media } }),
    ApiDefaultResponse({ standardSchema: errorResponseSchema }),
  );
}

@Controller('editor/exports')
@Access('editor')
export class QuestionExportController {
  constructor(private readonly exportService: QuestionExportService) {}

  @Get('questions')
  @RespondsSpreadsheet()
  exportQuestions(
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
  ): Promise<StreamableFile> {
    return this.exportService.exportQuestions(query);
  }

  @Get('template')
  @RespondsSpreadsheet()
  exportTemplate(
    @Query({ schema: templateQuerySchema }) query: TemplateQuery,
  ): Promise<StreamableFile> {
    return this.exportService.createTemplate(query);
  }
}
