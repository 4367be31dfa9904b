// Runs in a child process, because Jest's React Native presets cannot load the server's modules.
import { signUpAlex } from '../../journeys/accounts';
import { startMemoryBackend } from '../../memoryBackend';

const backend = await startMemoryBackend();
const alex = await signUpAlex(backend);
await alex.saveFinishedRoundRobin();
const { user, partners, personAliases, sessions } = await alex.pullHistory();

process.on('message', (email: string) => process.send(backend.mail.getLatestCode(email)));
process.on('disconnect', () => process.exit());
process.send({
  url: backend.url,
  history: { user, partners, personAliases, endedSessions: sessions },
});
