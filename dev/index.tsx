import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '@/src/create-root-component';
import { createNativeServices } from '@/src/lib/services/native-services';
import { getDevApiBaseUrl } from './api-base-url';

registerRootComponent(createRootComponent(createNativeServices(getDevApiBaseUrl())));
