import { Body, Controller, Put } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { UuidParam } from '../http/id-param.decorator.js';
import { DocumentsResponse } from '../http/responds.decorator.js';
import {
  answersSavedSchema,
  saveAnswersSchema,
  type AnswersSaved,
  type SaveAnswersRequest,
} from './answers.schemas.js';
import { AnswersService } from './answers.service.js';

@Controller('attempts/:id/answers')
export class AnswersController {
  constructor(private readonly answersService: AnswersService) {}

  @Put()
  @DocumentsResponse(answersSavedSchema)
  saveAnswers(
    @CurrentUserId() userId: string,
    @UuidParam() id: string,
    @Body({ schema: saveAnswersSchema }) request: SaveAnswersRequest,
  ): Promise<AnswersSaved> {
    return this.answersService.saveAnswers(userId, id, request.answers);
  }
}
