import { Controller, Get } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { Responds } from '../http/responds.decorator.js';
import { practiceCatalogSchema, type PracticeCatalog } from './practice.schemas.js';
import { PracticeService } from './practice.service.js';

@Controller('practice')
export class PracticeController {
  constructor(private readonly practiceService: PracticeService) {}

  @Get()
  @Responds(practiceCatalogSchema)
  getPracticeCatalog(@CurrentUserId() userId: string): Promise<PracticeCatalog> {
    return this.practiceService.getCatalog(userId);
  }
}
