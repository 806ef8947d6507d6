import { Module } from '@nestjs/common';
import { PaperCache } from '../snapshots/paper-cache.js';
import { AttemptsController } from './attempts.controller.js';
import { AttemptsService } from './attempts.service.js';

@Module({ controllers: [AttemptsController], providers: [AttemptsService, PaperCache] })
export class AttemptsModule {}
