import { Injectable } from '@nestjs/common';
import { difference, uniq } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { listExams } from '../exams/exams.repository.js';
import { ApiError } from '../http/api-error.js';
import type { Profile, UpdateProfileRequest } from './profile.schemas.js';
import { FREE_LIMITS, isSubscribed } from './quota.js';
import { getAccount, updateUser } from './users.repository.js';

@Injectable()
export class ProfileService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getProfile(userId: string): Promise<Profile> {
    const account = await getAccount(this.database, userId);
    return {
      ...account,
      userId,
      freeMockLimit: FREE_LIMITS.freeMocksUsed,
      freeLiveLimit: FREE_LIMITS.freeLiveUsed,
      entitlement: {
        active: isSubscribed(account, this.clock.now()),
        plan: account.entitlement?.plan ?? null,
        expiresAt: account.entitlement?.expiresAt ?? null,
      },
    };
  }

  async updateProfile(userId: string, request: UpdateProfileRequest): Promise<Profile> {
    const examIds = (await listExams(this.database)).map((exam) => exam.id);
    const unknownIds = difference(request.targetExamIds, examIds);
    if (unknownIds.length > 0) {
      throw new ApiError('invalid_request', `Unknown targetExamIds: ${unknownIds.join(', ')}`);
    }
    const targetExamIds = uniq(request.targetExamIds);
    await updateUser(this.database, userId, { ...request, targetExamIds });
    return this.getProfile(userId);
  }
}
