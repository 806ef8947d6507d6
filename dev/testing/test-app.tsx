import { DeviceEventEmitter } from 'react-native';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { Profile } from '@/src/lib/api/api';
import { startSession } from '@/src/lib/features/auth/session-thunks';
import { AppProviders } from '@/src/lib/features/shell/app-providers';
import type { Services } from '@/src/lib/services/services';
import { startRuntime, type AppRuntime } from '@/src/lib/store/start-runtime';
import { FakeApi } from '../fake-api/fake-api';
import { EXAM } from '../fake-api/fixtures';
import { createFakeSession } from '../fake-api/routes/auth-routes';
import { FakeDevice } from './fake-device';

export const TEST_EMAIL = 'aspirant@kasauti.test';

/** Advances the fake timers, and applies the requests and renders that follow. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

/** The whole app on a fake device, connected to an in-memory API. */
export class TestApp {
  readonly api = new FakeApi();
  readonly device = new FakeDevice(this.api);
  runtime: AppRuntime;
  /** Replaces services of the fake device at the next launch. */
  services: Partial<Services> = {};

  /** Starts the store from storage, without rendering. */
  async start() {
    this.runtime = await startRuntime({ ...this.device.createServices(), ...this.services });
  }

  async signIn(profile: Partial<Profile> = {}) {
    const email = profile.email ?? TEST_EMAIL;
    const signIn = createFakeSession(this.api.state, email, {
      targetExamIds: [EXAM.id],
      ...profile,
    });
    await act(() => this.runtime.store.dispatch(startSession(email, signIn)));
  }

  async render(initialUrl = '/') {
    const { runtime } = this;
    renderRouter('src/app', {
      initialUrl,
      wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
    });
    await advanceTime();
  }

  /** Kills the process without any cleanup, waits `downtimeMs`, and launches from storage. */
  async restart(initialUrl = '/', downtimeMs = 0) {
    this.runtime.stop();
    screen.unmount();
    this.device.sleep(downtimeMs);
    await this.start();
    await this.render(initialUrl);
  }
}

/** Launches the app at `initialUrl`, signed in with `profile`, or signed out when it is null. */
export async function launchApp(initialUrl = '/', profile: Partial<Profile> | null = {}) {
  const app = new TestApp();
  await app.start();
  if (profile) await app.signIn(profile);
  await app.render(initialUrl);
  return app;
}
