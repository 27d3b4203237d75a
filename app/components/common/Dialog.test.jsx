import { screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { useSession } from '../../stores/session';
import { launchApp, press, signInAs } from '../../testing/app';
import { server } from '../../testing/phone';

const WARNING = 'A warning from our moderators';
const MATCH = 'It’s a match!';

async function warn(member) {
  const [reporter, moderator] = [await server.join(), await server.moderator()];
  await reporter.post('/reports', { userId: member.id, reason: 'scam' });
  const { items } = (await moderator.get('/moderation/reports')).body;
  const { id } = items.find(({ userId }) => userId === member.id);
  await moderator.post(`/moderation/reports/${id}`, { decision: 'warn' });
}

test('a match and a warning that arrive over a sheet wait for it, and then take turns', async () => {
  const [member, other] = [await server.join(), await server.join()];
  await signInAs(member);
  launchApp();
  await press('Filters');
  await screen.findByText('Maximum distance');

  await server.match(member, other);
  await warn(member);
  await waitFor(() => expect(useSession.getState().user.notices).toHaveLength(1));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.getByText('Maximum distance')).toBeOnTheScreen();

  await press('Close');
  await screen.findByText(MATCH);
  expect(screen.queryByText(WARNING)).toBeNull();
  await press('Keep browsing');
  await screen.findByText(WARNING);
  expect(screen.queryByText(MATCH)).toBeNull();
});
