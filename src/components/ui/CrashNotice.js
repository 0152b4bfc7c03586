// What the error boundary shows. It reports to nobody.
import { ActionButton } from './ActionButton';
import { Page } from './Page';
import { ScrollBody } from './ScrollBody';
import { Statement } from './Statement';

export function CrashNotice({ resetErrorBoundary }) {
  return (
    <Page>
      <ScrollBody>
        <Statement
          title="This screen stopped working"
          text="Everything that was saved is still on this phone."
        >
          <ActionButton label="Try again" onPress={resetErrorBoundary} />
        </Statement>
      </ScrollBody>
    </Page>
  );
}
