import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '@/src/create-root-component';
import { createNativeServices } from '@/src/lib/services/native-services';
import { getDevApiBaseUrl } from './api-base-url';
import { FakeReminderService } from './fake-reminder-service';
import { createFakeBilling, getDevBillingControls } from './fakeBilling';

registerRootComponent(
  createRootComponent({
    ...createNativeServices(getDevApiBaseUrl()),
    reminders: new FakeReminderService(),
    createBilling: (context) => createFakeBilling(context, getDevBillingControls()),
  }),
);
