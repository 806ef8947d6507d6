import '@expo/metro-runtime';
import { Platform } from 'react-native';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '@/src/create-root-component';
import { createNativeReminderService } from '@/src/lib/services/native-reminder-service';
import { createNativeServices } from '@/src/lib/services/native-services';
import { getDevApiBaseUrl } from './api-base-url';
import { browserFileService } from './browser-file-service';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { FakeReminderService } from './fake-reminder-service';
import { createFakeBilling, getDevBillingControls } from './fakeBilling';

registerRootComponent(
  createRootComponent({
    ...createNativeServices(getDevApiBaseUrl()),
    ...(Platform.OS === 'web' && { DateTimePicker: FakeDateTimePicker, files: browserFileService }),
    reminders: Platform.OS === 'web' ? new FakeReminderService() : createNativeReminderService(),
    createBilling: (context) => createFakeBilling(context, getDevBillingControls()),
  }),
);
