import { Controller, Get } from '@nestjs/common';
import { Access } from '../../auth/access.decorators.js';
import { Responds } from '../../http/responds.decorator.js';
import { overviewSchema, type Overview } from './overview.schemas.js';
import { OverviewService } from './overview.service.js';

@Controller('editor/overview')
@Access('editor')
export class OverviewController {
  constructor(private readonly overviewService: OverviewService) {}

  @Get()
  @Responds(overviewSchema)
  getEditorOverview(): Promise<Overview> {
    return this.overviewService.getOverview();
  }
}
