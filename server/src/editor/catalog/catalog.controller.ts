import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { Access, CurrentUserId } from '../../auth/access.decorators.js';
import { SlugParam } from '../../http/id-param.decorator.js';
import { Responds } from '../../http/responds.decorator.js';
import {
  catalogEntrySchema,
  catalogSchema,
  createChapterSchema,
  createTopicSchema,
  renameSchema,
  type Catalog,
  type CatalogEntry,
  type CreateChapterRequest,
  type CreateTopicRequest,
  type RenameRequest,
} from './catalog.schemas.js';
import { CatalogService } from './catalog.service.js';

@Controller('editor')
@Access('editor')
export class CatalogController {
  constructor(private readonly catalogService: CatalogService) {}

  @Get('catalog')
  @Responds(catalogSchema)
  getCatalog(): Promise<Catalog> {
    return this.catalogService.getCatalog();
  }

  @Post('chapters')
  @Responds(catalogEntrySchema)
  createChapter(
    @CurrentUserId() editorId: string,
    @Body({ schema: createChapterSchema }) request: CreateChapterRequest,
  ): Promise<CatalogEntry> {
    return this.catalogService.createChapter(editorId, request);
  }

  @Put('chapters/:id')
  @Responds(catalogEntrySchema)
  renameChapter(
    @CurrentUserId() editorId: string,
    @SlugParam() id: string,
    @Body({ schema: renameSchema }) request: RenameRequest,
  ): Promise<CatalogEntry> {
    return this.catalogService.renameChapter(editorId, id, request);
  }

  @Post('topics')
  @Responds(catalogEntrySchema)
  createTopic(
    @CurrentUserId() editorId: string,
    @Body({ schema: createTopicSchema }) request: CreateTopicRequest,
  ): Promise<CatalogEntry> {
    return this.catalogService.createTopic(editorId, request);
  }

  @Put('topics/:id')
  @Responds(catalogEntrySchema)
  renameTopic(
    @CurrentUserId() editorId: string,
    @SlugParam() id: string,
    @Body({ schema: renameSchema }) request: RenameRequest,
  ): Promise<CatalogEntry> {
    return this.catalogService.renameTopic(editorId, id, request);
  }
}
