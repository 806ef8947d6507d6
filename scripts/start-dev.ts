import { concurrently } from 'concurrently';
import { EXPO_ENVIRONMENT } from './expo-environment';

const apiPort = process.env.PORT ?? '3000';
const expoPort = process.env.EXPO_PORT ?? '8081';

const { result } = concurrently(
  [
    { command: 'npm run dev --prefix server', env: { PORT: apiPort } },
    {
      command: `expo start --port ${expoPort} ./dev`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  // Raw output keeps the terminal attached to Expo, which prints the QR code only to a terminal.
  { raw: true, killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
