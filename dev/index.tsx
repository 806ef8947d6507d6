import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '@/src/create-root-component';
import { createNativeServices } from '@/src/lib/services/native-services';
import { getDevApiBaseUrl } from './api-base-url';
import { FakeReminderService } from './fake-reminder-service';

registerRootComponent(
  createRootComponent({
    ...createNativeServices(getDevApiBaseUrl()),
    reminders: new FakeReminderService(),
  }),
);
