import { screen } from '@testing-library/react-native';
import { BlurTargetView, BlurView } from 'expo-blur';

import { launchApp, press, signInAs } from '../../testing/app';
import { server } from '../../testing/phone';

const isInTarget = (node, ref) =>
  Boolean(node) &&
  ((node.type === BlurTargetView && node.props.ref.current === ref.current) ||
    isInTarget(node.parent, ref));

/** What Android needs in order to blur `node` and not merely tint it. */
function expectBlurs(blur, node) {
  const { blurMethod, blurTarget } = blur.props;
  expect(blurMethod).toMatch(/^dimezisBlurView/);
  expect(blurTarget.current).toBeTruthy();
  expect(isInTarget(node, blurTarget)).toBe(true);
  expect(isInTarget(blur, blurTarget)).toBe(false);
}

test('a hidden admirer and the screen beneath a match are each the target of their blur', async () => {
  const [member, admirer] = [await server.join(), await server.join()];
  await admirer.swipe(member);
  await signInAs(member);
  launchApp();
  await press(/^Likes/, 'tab');
  const card = await screen.findByLabelText(/^Someone who likes you/);
  expectBlurs(card.findByType(BlurView), card.findAllByProps({ name: 'person' })[0]);

  const [tab] = screen.getAllByRole('tab');
  await member.swipe(admirer);
  await screen.findByText('It’s a match!');
  expectBlurs(screen.UNSAFE_getAllByType(BlurView).at(-1), tab);
});
