import { Module } from '@nestjs/common';
import { PaperCache } from '../snapshots/paper-cache.js';
import { AttemptLoader } from './attempt-loader.js';
import { AttemptsController } from './attempts.controller.js';
import { AttemptsService } from './attempts.service.js';

@Module({
  controllers: [AttemptsController],
  providers: [AttemptLoader, AttemptsService, PaperCache],
  exports: [AttemptLoader],
})
export class AttemptsModule {}
