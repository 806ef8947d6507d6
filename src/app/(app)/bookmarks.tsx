export { BookmarksScreen as default } from '@/src/lib/features/bookmarks/bookmarks-screen';
