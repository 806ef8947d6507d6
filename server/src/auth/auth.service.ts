import { Injectable, Logger } from '@nestjs/common';
import { randomInt } from 'node:crypto';
import { Clock } from '../common/clock.js';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/time.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError } from '../http/api-error.js';
import { upsertUser } from '../profile/users.repository.js';
import { RateLimiter, type RateLimit } from '../rate-limits/rate-limiter.js';
import type { CodeSent, RequestCodeRequest, SignIn, VerifyCodeRequest } from './auth.schemas.js';
import {
  createSession,
  deleteExpiredSessions,
  deleteSession,
  type Session,
} from './sessions.repository.js';
import {
  countCodeTry,
  deleteExpiredCodes,
  deleteMatchingCode,
  storeCode,
} from './sign-in-codes.repository.js';
import { SignInMailer } from './sign-in-mailer.js';

const CODE_LIFETIME_MIN = 10;
const MAX_TRIES_PER_CODE = 5;

const CODES_PER_EMAIL: RateLimit = { name: 'codes-per-email', maxCount: 5, windowMs: HOUR_MS };
const FAILURES_PER_EMAIL: RateLimit = { name: 'code-failures', maxCount: 20, windowMs: DAY_MS };
// Mobile carriers put thousands of users behind one address.
const CODES_PER_IP: RateLimit = { name: 'codes-per-ip', maxCount: 2000, windowMs: HOUR_MS };
const TRIES_PER_IP: RateLimit = { name: 'tries-per-ip', maxCount: 6000, windowMs: HOUR_MS };

@Injectable()
export class AuthService {
  private readonly logger = new Logger(AuthService.name);

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly mailer: SignInMailer,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async requestCode({ email, language }: RequestCodeRequest, ip: string): Promise<CodeSent> {
    await this.rateLimiter.consume(CODES_PER_IP, ip);
    await this.rateLimiter.consume(CODES_PER_EMAIL, email);

    const code = randomInt(1_000_000).toString().padStart(6, '0');
    const lifetimeMs = CODE_LIFETIME_MIN * MINUTE_MS;
    await storeCode(this.database, email, code, addMs(this.clock.now(), lifetimeMs));
    try {
      await this.mailer.sendCode(email, language ?? 'en', code, CODE_LIFETIME_MIN);
    } catch (error) {
      // An SMTP error message can quote the recipient, so only its code is logged.
      this.logger.error(`SMTP delivery failed with code ${(error as NodeJS.ErrnoException).code}`);
      await this.rateLimiter.refund(CODES_PER_EMAIL, email);
      throw new ApiError('mail_unavailable', 'The SMTP server did not accept the sign-in mail');
    }
    return { expiresInSeconds: lifetimeMs / SECOND_MS };
  }

  async verifyCode({ email, code }: VerifyCodeRequest, ip: string): Promise<SignIn> {
    await this.rateLimiter.consume(TRIES_PER_IP, ip);
    // Counted before the comparison and refunded on success, so parallel tries cannot exceed it.
    await this.rateLimiter.consume(FAILURES_PER_EMAIL, email);

    const now = this.clock.now();
    const storedCode = await countCodeTry(this.database, email, now);
    if (storedCode && storedCode.tryCount > MAX_TRIES_PER_CODE) {
      throw new ApiError('too_many_code_tries', `A code allows ${MAX_TRIES_PER_CODE} tries`, {
        retryAfterSeconds: Math.ceil((storedCode.expiresAt.getTime() - now.getTime()) / SECOND_MS),
      });
    }
    if (!storedCode || !(await deleteMatchingCode(this.database, email, code))) {
      throw new ApiError('invalid_code', 'The code is wrong, used or expired');
    }
    await this.rateLimiter.refund(FAILURES_PER_EMAIL, email);

    const user = await upsertUser(this.database, email, now);
    const token = await createSession(this.database, user.id, now);
    return { token, userId: user.id, firstSignIn: user.targetExamIds.length === 0 };
  }

  signOut(session: Session): Promise<void> {
    return deleteSession(this.database, session);
  }

  async deleteExpiredRows(): Promise<void> {
    await deleteExpiredCodes(this.database, this.clock.now());
    await deleteExpiredSessions(this.database, this.clock.now());
    await this.rateLimiter.deleteExpired();
  }
}
