// Asks for legal drinking age. Neither answer is stored here.
import { useState } from 'react';
import { PintGlass } from '../../components/glass/PintGlass';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { Page } from '../../components/ui/Page';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Statement } from '../../components/ui/Statement';

export function AgeGateScreen({ navigation }) {
  const [hasDeclined, setDeclined] = useState(false);
  return (
    <Page>
      <ScrollBody>
        {hasDeclined ? (
          <Statement
            title="This journal is for adults"
            text="It is only for people of legal drinking age. Nothing has been recorded, and you can close the app."
          >
            <ActionButton label="Go back" weight="quiet" onPress={() => setDeclined(false)} />
          </Statement>
        ) : (
          <Statement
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
              weight="quiet"
              onPress={() => setDeclined(true)}
            />
          </Statement>
        )}
      </ScrollBody>
    </Page>
  );
}
