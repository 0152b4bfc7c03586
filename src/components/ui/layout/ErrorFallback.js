// What the error boundary shows. It reports to nobody.
import { ActionButton } from '../buttons/ActionButton';
import { FullScreenMessage } from './FullScreenMessage';
import { ScreenFrame } from './ScreenFrame';
import { ScrollBody } from './ScrollBody';

export function ErrorFallback({ resetErrorBoundary }) {
  return (
    <ScreenFrame>
      <ScrollBody>
        <FullScreenMessage
          title="This screen stopped working"
          text="Everything that was saved is still on this phone."
        >
          <ActionButton label="Try again" onPress={resetErrorBoundary} />
        </FullScreenMessage>
      </ScrollBody>
    </ScreenFrame>
  );
}
