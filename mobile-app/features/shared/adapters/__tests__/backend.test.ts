import { createBackend } from '../backend';

it('keeps the path of its address in front of a route', () => {
  const backend = createBackend('https://example.com/hypso/');

  expect(backend.getUri({ url: '/weather' })).toBe('https://example.com/hypso/weather');
});

it('rejects every request when it has no address', async () => {
  await expect(createBackend(null).get('/weather')).rejects.toThrow('No backend address is set');
});
