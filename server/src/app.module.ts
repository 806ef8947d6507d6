import { Module, type DynamicModule } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { AnalysisModule } from './analysis/analysis.module.js';
import { AnswersModule } from './answers/answers.module.js';
import { AttemptsModule } from './attempts/attempts.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BookmarksModule } from './bookmarks/bookmarks.module.js';
import { Clock } from './common/clock.js';
import type { ServerConfig } from './config/server-config.js';
import { DailyTestModule } from './daily-test/daily-test.module.js';
import { DatabaseModule } from './database/database.module.js';
import { ExamsModule } from './exams/exams.module.js';
import { HealthModule } from './health/health.module.js';
import { LiveModule } from './live/live.module.js';
import { MocksModule } from './mocks/mocks.module.js';
import { PracticeModule } from './practice/practice.module.js';
import { ProfileModule } from './profile/profile.module.js';
import { ResultsModule } from './results/results.module.js';

/** What an entry point supplies. Production and dev differ only in these values. */
export interface AppOptions {
  config: ServerConfig;
  clock: Clock;
  imports?: DynamicModule['imports'];
}

@Module({
  imports: [
    AnalysisModule,
    AnswersModule,
    AttemptsModule,
    AuthModule,
    BookmarksModule,
    DailyTestModule,
    DatabaseModule,
    ExamsModule,
    HealthModule,
    LiveModule,
    MocksModule,
    PracticeModule,
    ProfileModule,
    ResultsModule,
  ],
})
export class AppModule {
  static register({ config, clock, imports = [] }: AppOptions): DynamicModule {
    const configModule = ConfigModule.forRoot({
      isGlobal: true,
      ignoreEnvFile: true,
      skipProcessEnv: true,
      load: [(): ServerConfig => config],
    });
    return {
      module: AppModule,
      global: true,
      imports: [configModule, ...imports],
      providers: [{ provide: Clock, useValue: clock }],
      exports: [Clock],
    };
  }
}
