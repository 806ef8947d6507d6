import { Module } from '@nestjs/common';
import { QuestionImportModule } from '../question-import/question-import.module.js';
import { QuestionExportController } from './question-export.controller.js';
import { QuestionExportService } from './question-export.service.js';

@Module({
  imports: [QuestionImportModule],
  controllers: [QuestionExportController],
  providers: [QuestionExportService],
})
export class QuestionExportModule {}
