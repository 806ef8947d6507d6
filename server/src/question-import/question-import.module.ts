import { Module } from '@nestjs/common';
import { QuestionImportController } from './question-import.controller.js';
import { QuestionImportService } from './question-import.service.js';
import { SpreadsheetWorkerPool } from './spreadsheet-worker-pool.js';

@Module({
  controllers: [QuestionImportController],
  providers: [QuestionImportService, SpreadsheetWorkerPool],
  exports: [SpreadsheetWorkerPool],
})
export class QuestionImportModule {}
