import { useTestServer } from './support/test-server.js';

const server = useTestServer();

it('reports that the database is up', async () => {
  expect(await server.guest.get('/health')).toMatchObject({ info: { database: { status: 'up' } } });
});

it('sends the server time with an error too', async () => {
  const { headers } = await server.guest.send('GET', '/profile');

  expect(headers['x-server-time']).toBe('2027-03-01T04:30:00.000Z');
});
