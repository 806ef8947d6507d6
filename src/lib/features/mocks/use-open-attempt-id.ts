import type { MockDetail } from '@/src/lib/api/api';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { useAppSelector } from '@/src/lib/store/hooks';
import { selectLocalAttempts } from '../attempt/attempts-slice';
import { isAttemptFinished } from '../attempt/local-attempt';

/** Returns the id of the attempt in progress. A cached `mock` can predate the one on the device. */
export function useOpenAttemptId(mock: MockDetail): string | null {
  const localAttempts = useAppSelector(selectLocalAttempts);
  const localAttemptId = useServerTimeSelector(
    (timeMs) =>
      Object.values(localAttempts).find(
        ({ header, progress }) => header.refId === mock.id && !isAttemptFinished(progress, timeMs),
      )?.header.id,
  );
  return localAttemptId ?? mock.openAttemptId;
}
