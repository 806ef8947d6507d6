import { useEffect } from 'react';
import { router } from 'expo-router';
import { api } from '@/src/lib/api/api';
import { useServices } from '@/src/lib/services/services';

/** Keeps the list that reminders follow up to date, and opens the exam of a pressed reminder. */
export function useLiveReminders(): void {
  const { reminders } = useServices();
  api.endpoints.listLiveExams.useQuerySubscription();
  useEffect(
    () => reminders.subscribeToPresses((liveExamId) => router.navigate(`/live/${liveExamId}`)),
    [reminders],
  );
}
