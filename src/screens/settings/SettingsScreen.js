// Settings, as grouped rows that each open a small form.
import { useState } from 'react';
import { FIGURE_ROWS, USUAL_ROWS } from '../../components/settings/settingRows';
import { SettingSheet } from '../../components/settings/SettingSheet';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ListGroup } from '../../components/ui/lists/ListGroup';
import { ListRow } from '../../components/ui/lists/ListRow';
import { useActions, useJournal } from '../../store/hooks';
import { BackupRows } from './BackupRows';

export function SettingsScreen({ navigation }) {
  const { journal } = useJournal();
  const { saveSettings } = useActions();
  const [openRow, setOpenRow] = useState(null);

  const renderRow = (row) => (
    <ListRow
      key={row.id}
      testID={`setting-${row.id}`}
      icon={row.icon}
      label={row.label}
      value={row.value(journal.settings)}
      onPress={() => setOpenRow(row)}
    />
  );

  return (
    <ScreenFrame header={<TitleBar title="Settings" onBack={navigation.goBack} />}>
      <ScrollBody>
        <ListGroup
          title="Your usual"
          note="These apply to new drinks. Past ones stay as they were logged."
        >
          {USUAL_ROWS.map(renderRow)}
          <ListRow
            testID="open-setup"
            icon="options-outline"
            label="Setup"
            onPress={() => navigation.navigate('Setup')}
          />
        </ListGroup>
        <ListGroup title="Figures">
          {FIGURE_ROWS.map(renderRow)}
          <ListRow
            testID="open-rates"
            icon="swap-horizontal"
            label="Exchange rates"
            value={journal.settings.displayCurrency}
            onPress={() => navigation.navigate('Rates')}
          />
        </ListGroup>
        <BackupRows />
      </ScrollBody>
      {openRow && (
        <SettingSheet
          row={openRow}
          journal={journal}
          onSave={saveSettings}
          onClose={() => setOpenRow(null)}
        />
      )}
    </ScreenFrame>
  );
}
