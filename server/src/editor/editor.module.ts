import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module.js';
import { CatalogController } from './catalog/catalog.controller.js';
import { CatalogService } from './catalog/catalog.service.js';
import { EditRunner } from './edit-runner.js';
import { LiveSchedulingController } from './live/live-scheduling.controller.js';
import { LiveSchedulingService } from './live/live-scheduling.service.js';
import { EditorMocksController } from './mocks/editor-mocks.controller.js';
import { EditorMocksService } from './mocks/editor-mocks.service.js';
import { OverviewController } from './overview/overview.controller.js';
import { OverviewService } from './overview/overview.service.js';
import { PatternsController } from './patterns/patterns.controller.js';
import { PatternsService } from './patterns/patterns.service.js';
import { EditorQuestionsController } from './questions/editor-questions.controller.js';
import { EditorQuestionsService } from './questions/editor-questions.service.js';
import { ReportQueueController } from './reports/report-queue.controller.js';
import { ReportQueueService } from './reports/report-queue.service.js';

@Module({
  imports: [LiveModule],
  controllers: [
    CatalogController,
    EditorMocksController,
    EditorQuestionsController,
    LiveSchedulingController,
    OverviewController,
    PatternsController,
    ReportQueueController,
  ],
  providers: [
    CatalogService,
    EditorMocksService,
    EditorQuestionsService,
    EditRunner,
    LiveSchedulingService,
    OverviewService,
    PatternsService,
    ReportQueueService,
  ],
})
export class EditorModule {}
