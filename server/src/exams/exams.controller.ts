import { Controller, Get } from '@nestjs/common';
import { Access } from '../auth/access.decorators.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { Responds } from '../http/responds.decorator.js';
import { listExams } from './exams.repository.js';
import { createExamView, examListSchema, type ExamList } from './exams.schemas.js';

@Controller('exams')
export class ExamsController {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Public, because the official sources are listed before sign-in. */
  @Get()
  @Access('public')
  @Responds(examListSchema)
  async listExams(): Promise<ExamList> {
    return { items: (await listExams(this.database)).map(createExamView) };
  }
}
