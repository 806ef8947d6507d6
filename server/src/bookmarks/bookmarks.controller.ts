import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { SlugParam } from '../http/id-param.decorator.js';
import { Responds, RespondsNoContent } from '../http/responds.decorator.js';
import {
  addBookmarkQuerySchema,
  bookmarkPageSchema,
  bookmarkQuerySchema,
  type AddBookmarkQuery,
  type BookmarkPage,
  type BookmarkQuery,
} from './bookmarks.schemas.js';
import { BookmarksService } from './bookmarks.service.js';

@Controller('bookmarks')
export class BookmarksController {
  constructor(private readonly bookmarksService: BookmarksService) {}

  @Get()
  @Responds(bookmarkPageSchema)
  listBookmarks(
    @CurrentUserId() userId: string,
    @Query({ schema: bookmarkQuerySchema }) query: BookmarkQuery,
  ): Promise<BookmarkPage> {
    return this.bookmarksService.listBookmarks(userId, query);
  }

  @Put(':questionId')
  @RespondsNoContent()
  addBookmark(
    @CurrentUserId() userId: string,
    @SlugParam('questionId') questionId: string,
    @Query({ schema: addBookmarkQuerySchema }) query: AddBookmarkQuery,
  ): Promise<void> {
    return this.bookmarksService.addBookmark(userId, questionId, query.createdAt);
  }

  @Delete(':questionId')
  @RespondsNoContent()
  removeBookmark(
    @CurrentUserId() userId: string,
    @SlugParam('questionId') questionId: string,
  ): Promise<void> {
    return this.bookmarksService.removeBookmark(userId, questionId);
  }
}
