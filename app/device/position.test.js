import { currentPosition } from './position';
import { phone } from '../testing/phone';

afterEach(() => jest.useRealTimers());

test('asks for permission and gives the position', async () => {
  phone.answerToLocationPrompt = 'granted';
  expect(await currentPosition()).toEqual({ lat: 38.72, lng: -9.14 });
});

test('can look without prompting', async () => {
  phone.answerToLocationPrompt = 'granted';
  await expect(currentPosition({ ask: false })).rejects.toMatchObject({ code: 'location_denied' });
  expect(phone.locationPermission).toBe('undetermined');
});

test('tells location services being off from a denial', async () => {
  phone.locationPermission = 'granted';
  phone.findPosition = () => Promise.reject(new Error('Location services are disabled'));
  await expect(currentPosition()).rejects.toMatchObject({ code: 'location_unavailable' });
});

test('gives up after ten seconds without a fix', async () => {
  jest.useFakeTimers();
  phone.locationPermission = 'granted';
  phone.findPosition = () => new Promise(() => {});
  const failed = jest.fn();
  currentPosition().catch(failed);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'location_unavailable' }));
});
