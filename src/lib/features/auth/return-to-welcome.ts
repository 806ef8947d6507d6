import { router } from 'expo-router';

/** The Back action while signed out. It also works when a link opened the screen directly. */
export function returnToWelcome(): void {
  router.dismissTo('/welcome');
}
