import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { createLookupBatcher, type Batcher } from '../common/batcher.js';
import { Clock } from '../common/clock.js';
import { computeSha256 } from '../common/hash.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError } from '../http/api-error.js';
import { Access, type SessionRequest } from './access.decorators.js';
import { prepareSessionLookup, type Session } from './sessions.repository.js';

@Injectable()
export class SessionGuard implements CanActivate {
  private readonly sessionBatcher: Batcher<string, Session | undefined>;

  constructor(
    @InjectDatabase() database: Database,
    clock: Clock,
    private readonly reflector: Reflector,
  ) {
    const findSessions = prepareSessionLookup(database);
    this.sessionBatcher = createLookupBatcher(
      (tokenHashes) => findSessions(tokenHashes, clock.now()),
      (session) => session.tokenHash,
    );
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride(Access, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await this.sessionBatcher.run(computeSha256(token)));
    if (!session) {
      throw new ApiError('unauthenticated', 'The bearer token is missing, unknown or expired');
    }
    if (access === 'editor' && !session.isEditor) {
      throw new ApiError('editor_required', 'This route requires an account with isEditor');
    }
    request.session = session;
    return true;
  }
}
