import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { UuidParam } from '../http/id-param.decorator.js';
import { Responds } from '../http/responds.decorator.js';
import {
  resultPageSchema,
  resultSchema,
  solutionListSchema,
  type Result,
  type ResultPage,
  type SolutionList,
} from './results.schemas.js';
import { ResultsService } from './results.service.js';

@Controller('results')
export class ResultsController {
  constructor(private readonly resultsService: ResultsService) {}

  @Get()
  @Responds(resultPageSchema)
  listResults(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<ResultPage> {
    return this.resultsService.listResults(userId, query);
  }

  @Get(':id')
  @Responds(resultSchema)
  getResult(@CurrentUserId() userId: string, @UuidParam() id: string): Promise<Result> {
    return this.resultsService.getResult(userId, id);
  }

  @Get(':id/solutions')
  @Responds(solutionListSchema)
  listSolutions(@CurrentUserId() userId: string, @UuidParam() id: string): Promise<SolutionList> {
    return this.resultsService.listSolutions(userId, id);
  }
}
