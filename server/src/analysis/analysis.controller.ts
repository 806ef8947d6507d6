import { Controller, Get } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { Responds } from '../http/responds.decorator.js';
import { analysisSchema, type Analysis } from './analysis.schemas.js';
import { AnalysisService } from './analysis.service.js';

@Controller('analysis')
export class AnalysisController {
  constructor(private readonly analysisService: AnalysisService) {}

  @Get()
  @Responds(analysisSchema)
  getAnalysis(@CurrentUserId() userId: string): Promise<Analysis> {
    return this.analysisService.getAnalysis(userId);
  }
}
