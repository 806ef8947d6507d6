import '@expo/metro-runtime';
import { Platform } from 'react-native';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '@/src/create-root-component';
import { createNativeReminderService } from '@/src/lib/services/native-reminder-service';
import { createNativeServices } from '@/src/lib/services/native-services';
import { getDevApiBaseUrl } from './api-base-url';
import { browserFileService } from './browser-file-service';
import { overrideBrowserFontScale } from './browser-font-scale';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { FakeReminderService } from './fake-reminder-service';
import { createFakeBilling, getDevBillingControls } from './fakeBilling';

const isBrowser = Platform.OS === 'web';
if (isBrowser) overrideBrowserFontScale();

registerRootComponent(
  createRootComponent({
    ...createNativeServices(getDevApiBaseUrl()),
    ...(isBrowser && {
      DateTimePicker: FakeDateTimePicker,
      files: browserFileService,
      setNativeColorScheme: () => undefined,
    }),
    reminders: isBrowser ? new FakeReminderService() : createNativeReminderService(),
    createBilling: (context) => createFakeBilling(context, getDevBillingControls()),
  }),
);
