import { Body, Controller, Get, Post, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { Access, CurrentUserId } from '../auth/access.decorators.js';
import { UuidParam } from '../http/id-param.decorator.js';
import { Responds } from '../http/responds.decorator.js';
import {
  catalogOptionsSchema,
  importOptionsSchema,
  importReportSchema,
  questionImportSchema,
  type CatalogOptions,
  type ImportOptions,
  type ImportReport,
  type QuestionImport,
} from './question-import.schemas.js';
import { QuestionImportService } from './question-import.service.js';
import { readUploadedFile } from './read-uploaded-file.js';

@Controller('editor/imports')
@Access('editor')
export class QuestionImportController {
  constructor(private readonly importService: QuestionImportService) {}

  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @Responds(questionImportSchema)
  uploadImportFile(
    @CurrentUserId() userId: string,
    @Req() request: FastifyRequest,
  ): Promise<QuestionImport> {
    return this.importService.uploadFile(userId, readUploadedFile(request));
  }

  @Get(':id')
  @Responds(questionImportSchema)
  getImport(@CurrentUserId() userId: string, @UuidParam() id: string): Promise<QuestionImport> {
    return this.importService.getImport(userId, id);
  }

  @Post(':id/dry-run')
  @Responds(importReportSchema)
  dryRunImport(
    @CurrentUserId() userId: string,
    @UuidParam() id: string,
    @Body({ schema: importOptionsSchema }) options: ImportOptions,
  ): Promise<ImportReport> {
    return this.importService.runDryRun(userId, id, options);
  }

  @Post(':id/catalog-entries')
  @Responds(importReportSchema)
  createImportCatalogEntries(
    @CurrentUserId() userId: string,
    @UuidParam() id: string,
    @Body({ schema: catalogOptionsSchema }) options: CatalogOptions,
  ): Promise<ImportReport> {
    return this.importService.createCatalogEntries(userId, id, options);
  }

  @Post(':id/commit')
  @Responds(questionImportSchema)
  commitImport(
    @CurrentUserId() userId: string,
    @UuidParam() id: string,
    @Body({ schema: importOptionsSchema }) options: ImportOptions,
  ): Promise<QuestionImport> {
    return this.importService.commitImport(userId, id, options);
  }
}
