import { runApp } from './running-app';

test('a misspelt option to runApp fails', async () => {
  await expect(runApp({ altitude: 3000 })).rejects.toThrow('Unknown option: altitude');
});

test('a misspelt option to pass fails', async () => {
  const app = await runApp();

  await expect(app.pass({ minute: 5 })).rejects.toThrow('Unknown option: minute');
});

test('a misspelt field of a fix fails', async () => {
  const app = await runApp();

  await expect(app.pass({ seconds: 1, fix: { accuracy: 5 } })).rejects.toThrow(
    'Unknown option: accuracy',
  );
});
