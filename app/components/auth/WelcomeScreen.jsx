import Screen from '../common/Screen';
import Wordmark from '../common/Wordmark';

export default function WelcomeScreen() {
  return (
    <Screen scroll>
      <Wordmark role="heading" size={36} />
    </Screen>
  );
}
