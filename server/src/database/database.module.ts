import { Global, Inject, Logger, Module, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { ServerConfig } from '../config/server-config.js';
import { openDatabase, type Database } from './database.js';

export const DATABASE = Symbol('Database');

export function InjectDatabase(): ParameterDecorator {
  return Inject(DATABASE);
}

@Global()
@Module({
  providers: [
    {
      provide: DATABASE,
      inject: [ConfigService],
      useFactory: (config: ConfigService<ServerConfig, true>): Database =>
        openDatabase(
          config.get('DATABASE_URL'),
          config.get('DATABASE_POOL_SIZE'),
          new Logger('Database'),
        ),
    },
  ],
  exports: [DATABASE],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
