import { useLanguage } from '@/hooks/use-language';
import { useRetainedState } from '@/hooks/use-retained-state';
import { useTask } from '@/hooks/use-task';
import type { PasswordPrompt } from '@/services/backup/import';
import { CancellationError } from '@/services/task';

export interface PasswordRequest {
  readonly reason: 'export' | 'import' | 'wrongPassword';
  /** Null cancels. */
  respond(password: string | null): void;
}

/** The state of the Backup screen's password dialogs. Passwords are never stored. */
export function usePasswordRequest() {
  const { t } = useLanguage();
  const { progress, runTask } = useTask('backupPassword');
  const [request, setRequest] = useRetainedState<PasswordRequest | null>('passwordRequest', null);

  async function requestPassword(reason: PasswordRequest['reason']) {
    const password = await new Promise<string | null>((respond) => setRequest({ reason, respond }));
    setRequest(null);
    return password;
  }

  const promptForPassword: PasswordPrompt = async (tryPassword) => {
    let reason: PasswordRequest['reason'] = 'import';
    while (true) {
      const password = await requestPassword(reason);
      if (password === null) throw new CancellationError();
      const result = await runTask(t('backup.password.checking'), (task) =>
        tryPassword(password, task),
      );
      if (result.status === 'cancelled') throw new CancellationError();
      if (result.status === 'failed') throw result.error;
      if (result.value) return result.value;
      reason = 'wrongPassword';
    }
  };

  return {
    request,
    progress,
    promptForPassword,
    requestNewPassword: () => requestPassword('export'),
  };
}
