// Asks for legal drinking age. Neither answer is stored here.
import { useState } from 'react';
import { PintGlass } from '../../components/glass/PintGlass';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { FullScreenMessage } from '../../components/ui/layout/FullScreenMessage';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { AppText } from '../../components/ui/text/AppText';

export function AgeGateScreen({ navigation }) {
  const [hasDeclined, setDeclined] = useState(false);
  return (
    <ScreenFrame>
      <ScrollBody>
        {hasDeclined ? (
          <FullScreenMessage
            title="This journal is for adults"
            text="It is only for people of legal drinking age. Nothing has been recorded, and you can close the app."
          >
            <ActionButton label="Go back" kind="secondary" onPress={() => setDeclined(false)} />
          </FullScreenMessage>
        ) : (
          <FullScreenMessage
            picture={<PintGlass isFull height={170} />}
            title="A private beer journal"
            text="One tap logs a drink and what it cost. There is no account, and nothing leaves this phone."
          >
            <AppText kind="strong" centred>
              Are you of legal drinking age where you live?
            </AppText>
            <ActionButton
              testID="age-confirm"
              label="Yes, I am"
              onPress={() => navigation.navigate('FirstSetup')}
            />
            <ActionButton
              testID="age-decline"
              label="No, I'm not"
              kind="secondary"
              onPress={() => setDeclined(true)}
            />
          </FullScreenMessage>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
