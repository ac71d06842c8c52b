import { StandInServer } from '../server/StandInServer';

/** A fresh stand-in server for each test of a file that imports this module. */
export let server: StandInServer;

beforeEach(async () => {
  server = new StandInServer();
  await server.start();
});

afterEach(() => server.stop());
