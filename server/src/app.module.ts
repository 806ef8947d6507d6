import { Module, type DynamicModule, type Type } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { AccountModule } from './account/account.module.js';
import { AnalysisModule } from './analysis/analysis.module.js';
import { AnswersModule } from './answers/answers.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BookmarksModule } from './bookmarks/bookmarks.module.js';
import { Clock } from './common/clock.js';
import type { ServerConfig } from './config/server-config.js';
import { DailyTestModule } from './daily-test/daily-test.module.js';
import { DatabaseModule } from './database/database.module.js';
import { EditorModule } from './editor/editor.module.js';
import { ExamsModule } from './exams/exams.module.js';
import { HealthModule } from './health/health.module.js';
import { LiveModule } from './live/live.module.js';
import { MocksModule } from './mocks/mocks.module.js';
import { PracticeModule } from './practice/practice.module.js';
import { ProfileModule } from './profile/profile.module.js';
import { QuestionExportModule } from './question-export/question-export.module.js';
import { QuestionImportModule } from './question-import/question-import.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { ResultsModule } from './results/results.module.js';
import { ActivationCodeValidator } from './subscription/activation-code-validator.js';
import { ReceiptValidator } from './subscription/receipt-validator.js';
import { SubscriptionModule } from './subscription/subscription.module.js';
import { TestTakingModule } from './test-taking/test-taking.module.js';

/** What an entry point supplies. Production and dev differ only in these values. */
export interface AppOptions {
  config: ServerConfig;
  clock: Clock;
  /** Defaults to the validator of activation codes. */
  receiptValidator?: Type<ReceiptValidator>;
  imports?: DynamicModule['imports'];
}

@Module({
  imports: [
    AccountModule,
    AnalysisModule,
    AnswersModule,
    AuthModule,
    BookmarksModule,
    DailyTestModule,
    DatabaseModule,
    EditorModule,
    ExamsModule,
    HealthModule,
    LiveModule,
    MocksModule,
    PracticeModule,
    ProfileModule,
    QuestionExportModule,
    QuestionImportModule,
    ReportsModule,
    ResultsModule,
    SubscriptionModule,
    TestTakingModule,
  ],
})
export class AppModule {
  static register({
    config,
    clock,
    receiptValidator = ActivationCodeValidator,
    imports = [],
  }: AppOptions): DynamicModule {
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
      providers: [
        { provide: Clock, useValue: clock },
        { provide: ReceiptValidator, useClass: receiptValidator },
      ],
      exports: [Clock, ReceiptValidator],
    };
  }
}
