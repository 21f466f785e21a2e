import { useState, type ReactNode } from 'react';
import { SETTINGS } from '../../domain/settings';
import { Checkbox, ListRow, showError } from '../../ui';
import { useSetting } from '../../services/useSetting';
import { useServices } from '../../services/AppServices';
import { backUpLibrary, checkLibrary, restoreFromBackup } from './backupActions';

const ROWS = [
  {
    icon: 'backup',
    title: 'Back up library',
    errorTitle: 'Couldn’t back up',
    runAction: backUpLibrary,
  },
  {
    icon: 'restore',
    title: 'Restore from backup',
    errorTitle: 'Couldn’t restore',
    runAction: restoreFromBackup,
  },
  {
    icon: 'checkCircle',
    title: 'Check library',
    errorTitle: 'The library didn’t pass its check',
    runAction: checkLibrary,
  },
] as const;

/** The rows of the Backup section in Settings. */
export function BackupRows(): ReactNode {
  const services = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [encryptsAll, saveEncryptsAll] = useSetting(SETTINGS.encryptsWholeBackup);

  function startAction({ runAction, errorTitle }: (typeof ROWS)[number]): void {
    setIsBusy(true);
    void runAction(services)
      .catch((error: unknown) => showError(error, errorTitle))
      .finally(() => setIsBusy(false));
  }

  return (
    <>
      {ROWS.map((row) => (
        <ListRow
          key={row.title}
          icon={row.icon}
          title={row.title}
          isDisabled={isBusy}
          onPress={() => startAction(row)}
        />
      ))}
      <Checkbox
        label="Encrypt the whole backup"
        description="Notes on protected PDFs are always encrypted."
        isChecked={encryptsAll}
        onChange={saveEncryptsAll}
      />
    </>
  );
}
