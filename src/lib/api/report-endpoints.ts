export { useListReportPagesInfiniteQuery } from './paged-endpoints';
