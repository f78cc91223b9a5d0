// Starts the backup server, the browser preview and the phone's bundler. Ctrl-C stops all three.
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const PREVIEW_URL = 'http://localhost:8082';
const serverPort = process.env.SERVER_PORT ?? '8000';

// A phone reaches this computer by its address on the local network.
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

console.log(`Browser preview: ${PREVIEW_URL} (add /?data=demo for a year of history)`);

const { commands, result } = concurrently(
  [
    {
      name: 'server',
      command: 'poetry -C server run python -m dev.serve',
      env: { SERVER_HOST: process.env.SERVER_HOST ?? '0.0.0.0', CORS_ORIGINS: PREVIEW_URL },
    },
    {
      name: 'preview',
      command: 'npm start --silent -w dev',
      env: { BROWSER: 'none', EXPO_PUBLIC_API_URL: `http://localhost:${serverPort}` },
    },
    {
      name: 'phone',
      command: 'npm start --silent -w mobile',
      env: { EXPO_PUBLIC_API_URL: `http://${lanAddress ?? 'localhost'}:${serverPort}` },
      // Expo prints its QR code and reads key presses only on a terminal.
      raw: true,
    },
  ],
  { prefix: 'name', successCondition: 'command-phone' },
);

// Expo takes Ctrl-C as a key press, so the other two get no signal from the terminal.
const phoneCommand = commands.find(({ name }) => name === 'phone');
phoneCommand.close.subscribe(() => commands.forEach((command) => command.kill('SIGINT')));

result.catch(() => {
  process.exitCode = 1;
});
