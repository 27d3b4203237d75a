import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { fetchMe } from '../../api/me';
import { launchApp, press, signInAs } from '../../testing/app';
import { libraryPhoto, phone, server } from '../../testing/phone';

test('with the camera denied, it says why it is needed and opens settings; once allowed, the selfie is sent', async () => {
  phone.cameraPermission = 'denied';
  phone.selfie = await libraryPhoto();
  await signInAs(await server.join({ location: { lat: -54.8, lng: -68.3 } }));
  launchApp();
  await press('Profile', 'tab');
  await press('Verify');

  await press('Take a selfie');
  await screen.findByText(/We need it for one live selfie/);
  expect(screen.queryByRole('button', { name: 'Send for review' })).toBeNull();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  phone.cameraPermission = 'granted';
  await press('Take a selfie');
  await press('Send for review');
  await screen.findByText('Your selfie is in review');
  expect((await fetchMe()).verification).toBe('pending');
});
