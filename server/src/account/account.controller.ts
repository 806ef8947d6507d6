import { Controller, Delete } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { RespondsNoContent } from '../http/responds.decorator.js';
import { eraseAccount } from './erase-account.js';

@Controller('account')
export class AccountController {
  constructor(@InjectDatabase() private readonly database: Database) {}

  @Delete()
  @RespondsNoContent()
  deleteAccount(@CurrentUserId() userId: string): Promise<void> {
    return this.database.transaction((transaction) => eraseAccount(transaction, userId));
  }
}
