import { act, screen } from '@testing-library/react-native';

import { watchExpiry } from '../../caching/vip';
import { setUser, useSession } from '../../stores/session';
import { launchApp, press, signInAs } from '../../testing/app';
import { server, setOnline } from '../../testing/phone';

test('a member buys VIP and sees their admirer, until it runs out while they are offline', async () => {
  const viewer = await server.join();
  const admirer = await server.join({ displayName: 'Noor' });
  await admirer.swipe(viewer);
  await signInAs(viewer);
  launchApp();

  await press(/^Likes/, 'tab');
  await press('See who likes you');
  await press(/^Buy for/);
  await press('Confirm purchase');
  await screen.findByLabelText('Like back: Noor');

  act(() => setOnline(false));
  await screen.findByText('You’re offline');
  act(() => {
    setUser({ ...useSession.getState().user, vipUntil: new Date(0).toISOString() });
    const stop = watchExpiry();
    stop();
  });
  await screen.findByLabelText('See who likes you');
  expect(screen.queryByLabelText('Like back: Noor')).toBeNull();
});
