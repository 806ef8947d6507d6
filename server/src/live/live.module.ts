import { Module } from '@nestjs/common';
import { LiveController } from './live.controller.js';
import { LiveService } from './live.service.js';
import { RegistrationCounter } from './registration-counter.js';

@Module({
  controllers: [LiveController],
  providers: [LiveService, RegistrationCounter],
  exports: [RegistrationCounter],
})
export class LiveModule {}
