import { Module } from '@nestjs/common';
import { AttemptsModule } from '../attempts/attempts.module.js';
import { PaperCache } from '../snapshots/paper-cache.js';
import { AttemptsController } from './attempts.controller.js';
import { AttemptsService } from './attempts.service.js';

/** The routes that start and finish an attempt. They use the planner of every attempt kind. */
@Module({
  imports: [AttemptsModule],
  controllers: [AttemptsController],
  providers: [AttemptsService, PaperCache],
})
export class TestTakingModule {}
