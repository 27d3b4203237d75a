import BackHeader from '../common/BackHeader';
import Button from '../common/Button';
import Headline from '../common/Headline';
import Screen from '../common/Screen';

/** The frame of a sign-in step. `action` is for its Button. */
export default function SignInPage({ title, lead, action, children }) {
  return (
    <Screen scroll header={<BackHeader />} footer={<Button {...action} />}>
      <Headline title={title} lead={lead} />
      {children}
    </Screen>
  );
}
