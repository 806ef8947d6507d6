import { createAction } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { api, type LiveExam } from '@/src/lib/api/api';
import type { ResponseMeta } from '@/src/lib/api/base-query';
import { selectSession, sessionEnded } from '@/src/lib/api/session-slice';
import { formatTime, MINUTE_MS } from '@/src/lib/i18n/format';
import { createI18n } from '@/src/lib/i18n/i18n';
import type { AppThunk, RootState, StartListening } from '@/src/lib/store/store-types';
import { preferencesChanged, selectPreferences } from '../profile/preferences-slice';

const REMINDER_LEAD_MS = 15 * MINUTE_MS;

/** The user registered for the exam in the payload, or allowed notifications in its lobby. */
const reminderRequested = createAction<LiveExam>('live/reminderRequested');

export function getReminderTimeMs(exam: LiveExam): number {
  return Date.parse(exam.startsAt) - REMINDER_LEAD_MS;
}

function getTranslator(state: RootState): TFunction {
  return createI18n(selectPreferences(state).language).t;
}

function logReminderError(error: unknown): void {
  console.warn('A ReminderService call failed; reminders may be outdated.', error);
}

/** Schedules the reminder of each of `exams` that needs one, and returns the ids of those exams. */
function scheduleReminders(exams: LiveExam[]): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState, { services: { reminders, clock }, serverClock }) => {
    const getDelayMs = (exam: LiveExam): number =>
      getReminderTimeMs(exam) - serverClock.getTimeMs();
    const dueExams = exams.filter((exam) => exam.isRegistered && getDelayMs(exam) > 0);
    if (dueExams.length === 0 || (await reminders.getPermission()) !== 'granted') {
      return [];
    }
    const t = getTranslator(getState());
    const { language } = selectPreferences(getState());
    await reminders.configureChannel(t('live.reminder.channel'));
    for (const exam of dueExams) {
      await reminders.schedule({
        id: exam.id,
        title: exam.title[language],
        body: t('live.reminder.body', { time: formatTime(t, exam.startsAt) }),
        // The system fires on the device's clock, which can differ from the server's.
        wallTimeMs: clock.getWallTimeMs() + getDelayMs(exam),
      });
    }
    return dueExams.map((exam) => exam.id);
  };
}

/**
 * Leaves exactly the reminders that `exams` need. Existing ones are scheduled again, because a
 * forced stop on Android clears their alarms while they remain listed.
 */
function reconcileReminders(exams: LiveExam[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { reminders } }) => {
    const expectedIds = await dispatch(scheduleReminders(selectSession(getState()) ? exams : []));
    for (const id of await reminders.listScheduledIds()) {
      if (!expectedIds.includes(id)) await reminders.cancel(id);
    }
  };
}

/** Keeps the device's reminders equal to the signed-in user's registrations on the server. */
export function startReminderListeners(startListening: StartListening): AppThunk {
  return (dispatch, getState) => {
    // Updates run in order, so that an earlier one cannot add a reminder after a sign-out.
    let lastUpdate: Promise<unknown> = Promise.resolve();
    const enqueueUpdate = (update: AppThunk<Promise<unknown>>): void => {
      lastUpdate = lastUpdate.then(() => dispatch(update)).catch(logReminderError);
    };

    startListening({
      matcher: api.endpoints.listLiveExams.matchFulfilled,
      effect: ({ payload, meta }) => {
        // The list from the read cache can predate a registration.
        const isStale = (meta.baseQueryMeta as ResponseMeta | undefined)?.isStale;
        if (!isStale) enqueueUpdate(reconcileReminders(payload.items));
      },
    });
    startListening({
      actionCreator: reminderRequested,
      effect: ({ payload }) => {
        if (selectSession(getState())) enqueueUpdate(scheduleReminders([payload]));
      },
    });
    startListening({
      actionCreator: sessionEnded,
      effect: () => enqueueUpdate(reconcileReminders([])),
    });
    // The process can end between a sign-out and its cancellations.
    if (!selectSession(getState())) enqueueUpdate(reconcileReminders([]));
  };
}

/**
 * Schedules the reminder of `exam`, and resolves to whether notifications are permitted. The system
 * prompt appears only once per device, unless `isExplicit` says that the user asked for it.
 */
export function enableReminder(exam: LiveExam, isExplicit = false): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { reminders } }) => {
    try {
      let permission = await reminders.getPermission();
      const canPrompt = isExplicit || !selectPreferences(getState()).hasPromptedForReminders;
      if (permission === 'requestable' && canPrompt) {
        dispatch(preferencesChanged({ hasPromptedForReminders: true }));
        await reminders.configureChannel(getTranslator(getState())('live.reminder.channel'));
        permission = await reminders.requestPermission();
      } else if (permission === 'blocked' && isExplicit) {
        await reminders.openSettings();
      }
      dispatch(reminderRequested(exam));
      return permission === 'granted';
    } catch (error) {
      logReminderError(error);
      return false;
    }
  };
}
