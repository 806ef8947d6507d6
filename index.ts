import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createRootComponent } from './src/create-root-component';
import { createNativeReminderService } from './src/lib/services/native-reminder-service';
import { createNativeServices } from './src/lib/services/native-services';

const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
if (typeof apiBaseUrl !== 'string') {
  throw new Error('extra.apiBaseUrl is missing. Set API_BASE_URL when building the app.');
}

registerRootComponent(
  createRootComponent({
    ...createNativeServices(apiBaseUrl),
    reminders: createNativeReminderService(),
  }),
);
