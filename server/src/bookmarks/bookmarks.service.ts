import { Injectable } from '@nestjs/common';
import { clamp } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { createPage } from '../common/pagination.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { requireOpenSolution } from '../results/require-open-solution.js';
import {
  deleteBookmark,
  insertBookmark,
  listBookmarks,
  listBookmarkSubjects,
} from './bookmarks.repository.js';
import type { BookmarkPage, BookmarkQuery } from './bookmarks.schemas.js';

@Injectable()
export class BookmarksService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listBookmarks(userId: string, query: BookmarkQuery): Promise<BookmarkPage> {
    const [rows, subjects] = await Promise.all([
      listBookmarks(this.database, userId, query),
      listBookmarkSubjects(this.database, userId),
    ]);
    return { ...createPage(rows, query, (row) => [row.createdAt, row.question.id]), subjects };
  }

  async addBookmark(userId: string, questionId: string, restoredAt?: Date): Promise<void> {
    await requireOpenSolution(this.database, userId, questionId);
    // The bounds keep the time within the range that a page cursor can express.
    const createdAtMs = clamp(restoredAt?.getTime() ?? Infinity, 0, this.clock.now().getTime());
    await insertBookmark(this.database, { userId, questionId, createdAt: new Date(createdAtMs) });
  }

  removeBookmark(userId: string, questionId: string): Promise<void> {
    return deleteBookmark(this.database, userId, questionId);
  }
}
