import { Controller, Get } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { SlugParam } from '../http/id-param.decorator.js';
import { Responds } from '../http/responds.decorator.js';
import {
  mockDetailSchema,
  mockListSchema,
  type MockDetail,
  type MockList,
} from './mocks.schemas.js';
import { MocksService } from './mocks.service.js';

@Controller('mocks')
export class MocksController {
  constructor(private readonly mocksService: MocksService) {}

  @Get()
  @Responds(mockListSchema)
  listMocks(@CurrentUserId() userId: string): Promise<MockList> {
    return this.mocksService.listMocks(userId);
  }

  @Get(':id')
  @Responds(mockDetailSchema)
  getMock(@CurrentUserId() userId: string, @SlugParam() id: string): Promise<MockDetail> {
    return this.mocksService.getMock(userId, id);
  }
}
