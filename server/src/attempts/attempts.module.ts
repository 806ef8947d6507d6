import { Module } from '@nestjs/common';
import { AttemptLoader } from './attempt-loader.js';

@Module({ providers: [AttemptLoader], exports: [AttemptLoader] })
export class AttemptsModule {}
