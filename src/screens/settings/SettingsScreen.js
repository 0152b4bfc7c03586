// Settings, as grouped rows that each open a small form.
import { useState } from 'react';
import { FormSheet } from '../../components/forms/FormSheet';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { About } from '../../components/settings/About';
import { FIGURE_ROWS, USUAL_ROWS } from '../../components/settings/settingRows';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ListGroup } from '../../components/ui/lists/ListGroup';
import { ListRow } from '../../components/ui/lists/ListRow';
import { REGIONS } from '../../journal/settings/regions';
import { format } from '../../lib/locale';
import { useActions, useJournal, useJournalStore } from '../../store/hooks';
import { BackupRows } from './BackupRows';

function SettingSheet({ row, journal, ...props }) {
  const now = useJournalStore((state) => state.now);
  const form = useJournalForm(() => row.createForm(journal, { format }));
  return (
    <FormSheet {...props} form={form} title={row.title ?? row.label} saveTestID="setting-save">
      {row.renderFields(form, journal, now)}
    </FormSheet>
  );
}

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
          <ListRow
            testID="open-setup"
            icon="globe-outline"
            label="Region"
            value={REGIONS[journal.settings.region].label}
            onPress={() => navigation.navigate('Setup')}
          />
          {USUAL_ROWS.map(renderRow)}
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
        <About />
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
